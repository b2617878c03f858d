import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hideToast, useToastStore, type ToastKind } from '@/hooks/stores/toast';
import { logError } from '@/utils/log';
import { isScreenReaderOn } from '@/utils/screen-reader';

const SHOWN_FOR_MS = { plain: 5000, undoable: 10_000 };
/** A screen reader takes many swipes to reach Undo. */
const EXTRA_WITH_SCREEN_READER_MS = 20_000;

function useToastTimer(kind: ToastKind): void {
  const toast = useToastStore((toasts) => toasts[kind]);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].filter(Boolean).join('. '));
    const hide = (): void => void (useToastStore.getState()[kind] === toast && hideToast(kind));
    let timer = setTimeout(async () => {
      if (await isScreenReaderOn().catch(logError)) timer = setTimeout(hide, EXTRA_WITH_SCREEN_READER_MS);
      else hide();
    }, SHOWN_FOR_MS[kind]);
    return () => clearTimeout(timer);
  }, [toast, kind]);
}

/** Announces each toast and ends it, however often the screen that shows it changes meanwhile. */
export function ToastTimers(): null {
  useToastTimer('plain');
  useToastTimer('undoable');
  return null;
}
