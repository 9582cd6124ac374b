// Gives screens the app store: services, renderer, observables and actions.
import { createContext, useContext } from 'react';

export const StoreContext = createContext(null);

export function useStore() {
  return useContext(StoreContext);
}
