import { createContext, useContext } from 'react';

export const AuthContext = createContext(null);

/** Returns the result of `createAuthSession`. */
export function useAuthSession() {
  return useContext(AuthContext);
}
