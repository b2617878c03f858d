import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type glyphs from '@/constants/glyphs.json';
import type { Palette } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

/** Only these icons are bundled. To use another, add its code point to that file. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  tone?: keyof Palette;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, tone = 'ink', size = 24 }: Props): ReactElement {
  const { palette } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[tone]} />;
}
