import { StyleSheet } from 'react-native';

import { themedStyles } from '@/hooks/themed-styles';

/** A text colour for each of the palette's tones. */
export const useToneStyles = themedStyles((palette) =>
  StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }]))),
);
