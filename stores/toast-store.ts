import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  actions?: ToastAction[];
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the current toast. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
