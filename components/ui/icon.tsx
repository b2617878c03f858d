import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { Palette } from '@/constants/tokens';
import { useLook } from '@/contexts/look';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  tone?: keyof Palette;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, tone = 'ink', size = 24 }: Props): ReactElement {
  const { palette } = useLook();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[tone]} />;
}
