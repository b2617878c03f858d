import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  /** A second line. */
  detail?: string;
  tone: 'ink' | 'danger';
  onUndo?: () => void;
}

/** The two have a place each, so that no message cuts an Undo short. */
export type ToastKind = 'plain' | 'undoable';

export const useToastStore = create<Record<ToastKind, Toast | null>>(() => ({ plain: null, undoable: null }));

let lastId = 0;

export function showToast(message: string, tone: Toast['tone'] = 'ink', detail?: string): void {
  useToastStore.setState({ plain: { id: ++lastId, message, detail, tone } });
}

export function showUndoToast(message: string, onUndo: () => void, detail?: string): void {
  useToastStore.setState({ plain: null, undoable: { id: ++lastId, message, detail, tone: 'ink', onUndo } });
}

export function hideToast(kind: ToastKind): void {
  useToastStore.setState({ [kind]: null });
}
