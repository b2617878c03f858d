import { BackHandler } from 'react-native';

/** Takes over Android's back button. Returns its stop function. */
export function onBackButton(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
