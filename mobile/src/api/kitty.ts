import { kittyContract } from '@benchpot/domain/contract/kitty';
import { useRead } from './reads';

export const useKitty = () => useRead(kittyContract.get, {});
