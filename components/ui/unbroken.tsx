import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { NUMBER_PHRASE } from './number-phrase';

/** With larger text a phrase may be wider than its line, and would then break inside a word. */
const LARGEST_SCALE = 1.3;

/** Keeps a line from breaking between a number and its words. */
export function unbroken(text: string): ReactNode {
  if (PixelRatio.getFontScale() > LARGEST_SCALE) return text;
  return text
    .split(NUMBER_PHRASE)
    .map((part, index) => (index % 2 === 0 ? part : part.replaceAll(' ', '\u00A0')))
    .join('');
}
