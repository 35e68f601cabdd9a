import { create } from 'zustand';

export const useConnection = create(() => ({ hasNetwork: true, serverAnswers: true }));

export const useIsOffline = () => useConnection(state => !state.hasNetwork || !state.serverAnswers);
