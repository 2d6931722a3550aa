import { createContext, useContext } from 'react';

export const ApiClientContext = createContext(null);

export function useApiClient() {
  return useContext(ApiClientContext);
}
