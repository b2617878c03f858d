import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  tone: 'brand' | 'danger';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'brand'): void {
  useToastStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, message, tone } }));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
