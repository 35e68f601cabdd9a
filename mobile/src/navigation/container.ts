import { create } from 'zustand';

export const useRequestedPath = create<{ path: string | null }>(() => ({ path: null }));

/**
 * Shows the screen at an address, such as `/teams/…/fines`, in place of whatever is open. It
 * works from outside React, and waits for the navigator on a cold start.
 */
export function openPath(path: string) {
  useRequestedPath.setState({ path });
}
