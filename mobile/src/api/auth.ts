import { authContract } from '@benchpot/domain/contract/auth';
import { useWrite } from './writes';

export const useSignIn = () => useWrite(authContract.signIn);
