import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useDevice() {
  return useRuntime().device;
}

export function useIsOffline() {
  return useStore(useRuntime().connectionStore, (connection) => connection.isOffline);
}
