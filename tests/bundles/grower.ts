import { descendants } from './fabric';

/** Longer than a double tap, and than any sheet takes to slide. */
const PAUSE_MS = 1000;
const PRESS_MS = 50;

const isHidden = ({ props }) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.display === 'none';

/** Leaves out the screens and tabs that lie under the current one. */
const inReach = (views) =>
  views.filter((view) => !isHidden(view)).map((view) => ({ ...view, children: inReach(view.children) }));

const textOf = (view) => (view.name === 'RCTRawText' ? view.props.text : view.children.map(textOf).join(''));

/** Uses a running app as a grower would, through the events that a phone sends. */
export function growerUsing(app) {
  const findAll = (testId) =>
    descendants(inReach(app.views())).filter(({ props }) => props.testID === testId);
  const pause = () => app.wait(PAUSE_MS);

  function find(testId) {
    const [view] = findAll(testId);
    if (view) return view;
    throw new Error(`No "${testId}" on a screen that says: ${inReach(app.views()).map(textOf)}`);
  }

  function touch(view, type) {
    const finger = { identifier: 0, target: view.tag, pageX: 20, pageY: 20, timestamp: performance.now() };
    const touches = type === 'topTouchStart' ? [finger] : [];
    return app.send(view, type, { ...finger, touches, changedTouches: [finger] });
  }

  return {
    pause,
    read: (testId) => findAll(testId).map((view) => textOf(view).replaceAll('\u00A0', ' ')),
    async tap(...testIds) {
      for (const testId of testIds) {
        const view = find(testId);
        await touch(view, 'topTouchStart');
        await app.wait(PRESS_MS);
        await touch(view, 'topTouchEnd');
        await pause();
      }
    },
    async type(testId, text) {
      const view = find(testId);
      await app.send(view, 'topFocus');
      await app.send(view, 'topChange', { text, eventCount: view.props.mostRecentEventCount + 1 });
      await pause();
    },
  };
}
