import { AppState } from 'react-native';

const FRAME_MS = 17;

/** Resolves once a frame has been drawn. Outside the foreground none is, so there it does not wait. */
export function afterNextFrame(): Promise<void> {
  if (AppState.currentState !== 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const leaving = AppState.addEventListener('change', () => resolve());
    requestAnimationFrame(() =>
      setTimeout(() => {
        leaving.remove();
        resolve();
      }, FRAME_MS),
    );
  });
}
