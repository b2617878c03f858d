import { useWindowDimensions } from 'react-native';

/** Lower than any phone is without its keyboard. */
const SHORT_WINDOW = 480;

/** A page is not told of a keyboard. It only gets less room. */
export function useKeyboardIsUp(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW;
}
