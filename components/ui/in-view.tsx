import { use, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { FormScrollContext, type FieldView } from './form-scroll';

interface Props {
  children: ReactNode;
  testID?: string;
}

/** Scrolls the form around it until it is in view. */
export function InView(props: Props): ReactElement {
  const view = useRef<FieldView>(null);
  const form = use(FormScrollContext);
  const shown = useRef(false);

  function showOnce(): void {
    if (!shown.current) form?.reveal(view.current);
    shown.current = true;
  }

  return <View {...props} ref={view} collapsable={false} onLayout={showOnce} />;
}
