import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TYPE_SIZE } from '@/constants/tokens';

import { Text } from './text';

/** The mean width of a letter of bold Poppins in a wide word, as a share of the font's size. */
const LETTER_WIDTH = 0.72;
const FULL_SIZE = { title: TYPE_SIZE.title, strong: TYPE_SIZE.body };

interface Props extends Pick<ComponentProps<typeof Text>, 'role'> {
  children: string;
  variant: keyof typeof FULL_SIZE;
  /** The room that a line has. */
  width: number;
}

/** A grower's name for something, set small enough that its longest word is not broken. */
export function FittedText({ width, ...props }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const longestWord = Math.max(...props.children.split(/[\s-]/).map((word) => word.length));
  const fontSize = Math.max(TYPE_SIZE.caption, width / (longestWord * LETTER_WIDTH)) / fontScale;
  return <Text {...props} verbatim style={fontSize < FULL_SIZE[props.variant] && { fontSize }} />;
}
