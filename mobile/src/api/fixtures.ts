import { fixturesContract } from '@benchpot/domain/contract/fixtures';
import { useWrite } from './writes';

export const usePreviewFixtures = () => useWrite(fixturesContract.preview);
export const useImportFixtures = () => useWrite(fixturesContract.import);
