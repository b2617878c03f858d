import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { FONT, LINE_HEIGHT, TITLE_TEXT_SCALE, TYPE_SIZE, type Palette } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';

import { useToneStyles } from './tone-styles';
import { unbroken } from './unbroken';

type Variant = keyof typeof variants;

interface Props extends TextProps {
  children: ReactNode;
  ref?: Ref<ComponentRef<typeof NativeText>>;
  variant?: Variant;
  tone?: keyof Palette;
  /** Set for what the grower typed, which keeps its case and spacing. */
  verbatim?: boolean;
}

const CAPITALISED: Variant[] = ['title', 'heading', 'label', 'tag'];

/** The small print, where doses, cycles and times stand. */
const OF_FACTS: Variant[] = ['detail', 'strongDetail'];

export function Text({
  variant = 'body',
  tone = 'ink',
  verbatim = false,
  style,
  children,
  ...props
}: Props): ReactElement {
  const tones = useToneStyles();
  const { language } = useLocale();
  // Letter-spacing breaks the head line that joins Devanagari letters.
  const capitals = language === 'en' && !verbatim && CAPITALISED.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? TITLE_TEXT_SCALE : undefined}
      {...props}
      style={[variants[variant], capitals && styles.capitals, tones[tone], style]}
    >
      {typeof children === 'string' && OF_FACTS.includes(variant) ? unbroken(children) : children}
    </NativeText>
  );
}

function face(fontFamily: string, fontSize: number): TextStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT),
    letterSpacing: 0,
    flexShrink: 1,
    minWidth: 0,
  };
}

const variants = StyleSheet.create({
  title: face(FONT.loud, TYPE_SIZE.title),
  heading: face(FONT.loud, TYPE_SIZE.heading),
  label: face(FONT.loud, TYPE_SIZE.detail),
  tag: face(FONT.loud, TYPE_SIZE.caption),
  strong: face(FONT.strong, TYPE_SIZE.body),
  body: face(FONT.plain, TYPE_SIZE.body),
  strongDetail: face(FONT.strong, TYPE_SIZE.detail),
  detail: face(FONT.plain, TYPE_SIZE.detail),
});

const styles = StyleSheet.create({
  capitals: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
