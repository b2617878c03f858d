/** In a browser, Escape stands for the back button. Returns its stop function. */
export function onBackButton(listener: () => void): () => void {
  function onKey(event: KeyboardEvent): void {
    if (event.key === 'Escape') listener();
  }
  // Captured, because a focused text field stops the event on its way up.
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}
