import type { ReactNode } from 'react';

import { NUMBER_PHRASE } from './number-phrase';

/** A box moves to the next line whole, yet wraps if it must, and leaves the text as it is for finding and copying. */
const BOX = { display: 'inline-block', maxWidth: '100%' };

export function unbroken(text: string): ReactNode {
  const parts = text.split(NUMBER_PHRASE);
  if (parts.filter(Boolean).length < 2) return text;
  return parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={BOX}>
        {part}
      </span>
    ),
  );
}
