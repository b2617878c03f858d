import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { useNoOverlay } from '@/hooks/stores/overlays';

import { ConfirmHost } from './confirm';
import { Layer } from './layer';
import { ToastTimers } from './toast-timers';

interface Props {
  children: ReactNode;
  sheet?: ReactNode;
}

/** The screens, with a sheet over them and the dialogs over that. */
export function OverlayHost({ children, sheet }: Props): ReactElement {
  return (
    <Portal.Host>
      <Screens>{children}</Screens>
      {sheet}
      <ConfirmHost />
      <ToastTimers />
    </Portal.Host>
  );
}

function Screens({ children }: Props): ReactElement {
  return <Layer covered={!useNoOverlay()}>{children}</Layer>;
}
