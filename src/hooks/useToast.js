// Returns `showToast(message)`, which ToastProvider implements.
import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

export function useToast() {
  return useContext(ToastContext);
}
