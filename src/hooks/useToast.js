import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message, { isError })`. */
export function useToast() {
  return useContext(ToastContext);
}
