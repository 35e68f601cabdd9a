import { resolveRequestPath } from '@benchpot/domain/contract/endpoint';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { useEffect, useState } from 'react';
import { platform } from '../platform';
import { useTeam } from '../stores/team';
import { signedRequest } from './client';
import { usePagedRead, useRead } from './reads';
import { useWrite } from './writes';

export const useReceipts = () => usePagedRead(receiptsContract.list, {});
export const useReceipt = (receiptId: string) => useRead(receiptsContract.get, { receiptId });
export const useSaveReceipt = (isNew: boolean) =>
  useWrite(isNew ? receiptsContract.create : receiptsContract.update);
export const useVoidReceipt = () => useWrite(receiptsContract.void);
export const useSetReceiptPhoto = () => useWrite(receiptsContract.setPhoto);
export const useDeleteReceiptPhoto = () => useWrite(receiptsContract.deletePhoto);

/** Returns a local URI. It bypasses the persisted query cache, which would outlive that URI. */
export function useReceiptPhotoUri(receiptId: string, photoId: string) {
  const teamId = useTeam().id;
  const [result, setResult] = useState<{ uri?: string; error?: Error }>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const { path } = resolveRequestPath(receiptsContract.setPhoto, { receiptId }, teamId);
    platform()
      .files.fetchPicture({ ...signedRequest(path), name: `${photoId}.jpg` })
      .then(
        uri => isCurrent && setResult({ uri }),
        (error: Error) => isCurrent && setResult({ error }),
      );
    return () => {
      isCurrent = false;
    };
  }, [teamId, receiptId, photoId, attemptCount]);

  function retry() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }
  return { ...result, retry };
}
