import { createContext, useContext } from 'react';

export const WorkspaceContext = createContext(null);

/** Returns the signed-in user's `{ user, library, importQueue, settings, sync }`. */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}
