import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

/** The services that the entry handed in. */
export function useServices() {
  return useRuntime().services;
}
