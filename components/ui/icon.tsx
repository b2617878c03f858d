import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import glyphs from '@/constants/glyphs.json';
import { FONT, type Palette } from '@/constants/tokens';
import { useToneStyles } from './tone-styles';

/** The font holds only these. To use another, add its code point to that file and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  tone?: keyof Palette;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, tone = 'ink', size = 24 }: Props): ReactElement {
  const tones = useToneStyles();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, tones[tone], { fontSize: size }]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: FONT.icons, userSelect: 'none' },
});
