import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ToastOptions } from '@/types/ui.types';

export interface ToastState {
  toast: (ToastOptions & { id: number }) | null;
  /** Ids of the mounted hosts. The last one is in the topmost window and draws the toast. */
  hostIds: string[];
  /** The height of the bar that the toast must clear, without the system inset. */
  bottomOffset: number;
  /** Replaces the visible toast, if any. */
  showToast(options: ToastOptions): void;
  hideToast(): void;
  /** A sheet's host hides the toast, which would cover its buttons. Returns the removal function. */
  addHost(hostId: string): () => void;
  setBottomOffset(bottomOffset: number): void;
}

export function createToastStore(): StoreApi<ToastState> {
  let nextToastId = 1;
  return createStore<ToastState>((set) => ({
    toast: null,
    hostIds: [],
    bottomOffset: 0,
    showToast: (options) => set({ toast: { ...options, id: nextToastId++ } }),
    hideToast: () => set({ toast: null }),
    addHost(hostId) {
      set(({ hostIds, toast }) => ({
        hostIds: [...hostIds, hostId],
        toast: hostIds.length > 0 ? null : toast,
      }));
      return () => set(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
    setBottomOffset: (bottomOffset) => set({ bottomOffset }),
  }));
}
