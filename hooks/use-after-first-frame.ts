import { startTransition, useEffect, useState } from 'react';

import { afterNextFrame } from '@/utils/next-frame';

/** Turns true once the component is on screen. What that renders gives way to any tap. */
export function useAfterFirstFrame(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => void afterNextFrame().then(() => startTransition(() => setDrawn(true))), []);
  return drawn;
}
