import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface StatementCheckout {
  paymentId?: string;
  statementToken?: string;
}

/**
 * The last payment link started from a statement on this device. The provider never receives the
 * statement's token, so the return page reads it from here.
 */
export const useStatementCheckout = create<StatementCheckout>()(
  persist(() => ({}), {
    name: 'benchpot.statementCheckout',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
