// Stands in for React Native's renderer. It keeps the tree of views, and gives each the screen's frame.

export const SCREEN = { x: 0, y: 0, width: 360, height: 740 };

const FRAME_MS = 16;

export const requestFrame = (draw) => Number(setTimeout(() => draw(performance.now()), FRAME_MS));

export const descendants = (views) => views.flatMap((view) => [view, ...descendants(view.children)]);

export function createFabric() {
  const { x, y, width, height } = SCREEN;
  const laidOut = new Set();
  let roots = [];
  let handleEvent;

  const dispatch = (view, type, event) => handleEvent(view.fiber, type, { target: view.tag, ...event });
  const mounted = (tag) => descendants(roots).find((view) => view.tag === tag);
  const clone = (view, props, children) => ({ ...view, props: { ...view.props, ...props }, children });

  function layOutNewViews() {
    for (const view of descendants(roots)) {
      if (!view.props.onLayout || laidOut.has(view.tag)) continue;
      laidOut.add(view.tag);
      dispatch(view, 'topLayout', { layout: SCREEN });
    }
  }

  const measuring = {
    measure: (_view, answer) => answer(x, y, width, height, x, y),
    doseUnitInWindow: (_view, answer) => answer(x, y, width, height),
    measureLayout: (_view, _ancestor, _fail, answer) => answer(x, y, width, height),
    getBoundingClientRect: () => [x, y, width, height],
  };

  const uiManager = {
    ...measuring,
    createNode: (tag, name, _rootTag, props, fiber) => ({
      tag,
      name,
      props: { ...props },
      fiber,
      children: [],
    }),
    cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
    cloneNodeWithNewChildren: (view, children = []) => clone(view, {}, children),
    cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views, view) => views.push(view),
    completeRoot(_rootTag, views) {
      roots = views;
      setTimeout(layOutNewViews);
    },
    registerEventHandler: (handler) => (handleEvent = handler),
    findShadowNodeByTag_DEPRECATED: mounted,
    dispatchCommand() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
    configureNextLayoutAnimation() {},
  };

  const dom = {
    ...measuring,
    linkRootNode: (tag, fiber) => ({ tag, fiber }),
    isConnected: ({ tag }) => mounted(tag) !== undefined,
    getParentNode: ({ tag }) =>
      descendants(roots).find(({ children }) => children.some((child) => child.tag === tag))?.fiber,
    setNativeProps() {},
  };

  return { uiManager, dom, dispatch, views: () => roots };
}
