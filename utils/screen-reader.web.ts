/** A page cannot know. react-native-web would always say yes. */
export function isScreenReaderOn(): Promise<boolean> {
  return Promise.resolve(false);
}

export function moveFocusTo(element: HTMLElement): void {
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
