import { createContext, useContext, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createToastStore, type ToastState } from '@/store/toast.store';

export const ToastContext = createContext<StoreApi<ToastState> | null>(null);

/** Creates the value of `ToastContext`. Each React root has its own. */
export function useRootToastStore(): StoreApi<ToastState> {
  const [store] = useState(createToastStore);
  return store;
}

/** Throws outside `UiRoot`. */
export function useToastState<Value>(selector: (state: ToastState) => Value): Value {
  const store = useContext(ToastContext);
  if (!store) throw new Error('useToastState was called outside UiRoot');
  return useStore(store, useShallow(selector));
}

export function useToast(): Pick<ToastState, 'showToast' | 'hideToast'> {
  return useToastState(({ showToast, hideToast }) => ({ showToast, hideToast }));
}
