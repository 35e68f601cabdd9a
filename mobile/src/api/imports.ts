import type { ExportFile, ExportQuery } from '@benchpot/domain/contract/exports';
import { importsContract } from '@benchpot/domain/contract/imports';
import { useMutation } from '@tanstack/react-query';
import { showFailure } from '../feedback/toasts';
import { platform } from '../platform';
import { useConnection } from '../stores/connection';
import { useTeam } from '../stores/team';
import { ApiError, http, signedRequest } from './client';
import { useWrite } from './writes';

export const usePreviewStatement = () => useWrite(importsContract.previewStatement);
export const useConfirmStatement = () => useWrite(importsContract.confirmStatement);
export const usePreviewRoster = () => useWrite(importsContract.previewRoster);
export const useConfirmRoster = () => useWrite(importsContract.confirmRoster);

interface ExportRequest {
  file: ExportFile;
  query: ExportQuery;
  /** The name under which the device saves it. */
  name: string;
}

export function useSaveExport() {
  const teamId = useTeam().id;
  return useMutation({
    async mutationFn({ file, query, name }: ExportRequest) {
      if (!useConnection.getState().hasNetwork) throw new ApiError('noConnection');
      const path = http.getUri({ url: `/api/teams/${teamId}/exports/${file}`, params: query });
      await platform().files.save({ ...signedRequest(path), name });
    },
    onError: showFailure,
  });
}
