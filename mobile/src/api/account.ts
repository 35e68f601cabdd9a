import { accountContract } from '@benchpot/domain/contract/account';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showFailure } from '../feedback/toasts';
import { platform } from '../platform';
import { refreshAfterChange } from './cache';
import { callApi, signedRequest } from './client';
import { useWrite } from './writes';

export const useUpdateAccount = () => useWrite(accountContract.update);
export const useSetPicture = () => useWrite(accountContract.setPicture);
export const useRemovePicture = () => useWrite(accountContract.removePicture);
export const useChangePassword = () => useWrite(accountContract.changePassword);
export const useChangeEmail = () => useWrite(accountContract.changeEmail);
export const useCancelEmailChange = () => useWrite(accountContract.cancelEmailChange);
export const useDeleteAccount = () => useWrite(accountContract.delete);

/** Confirms the address on mount, and returns the outcome in the shape of a read. */
export function useEmailConfirmation(token: string) {
  const client = useQueryClient();
  const { data, error, mutate } = useMutation({
    mutationFn: (input: { token: string }) => callApi(accountContract.confirmEmail, input),
    onSuccess: () => refreshAfterChange(client, undefined),
  });
  useEffect(() => mutate({ token }), [mutate, token]);
  return { data, error, refetch: () => mutate({ token }) };
}

export const useDownloadMyData = () =>
  useMutation({
    mutationFn: (name: string) =>
      platform().files.save({ ...signedRequest(accountContract.exportData.path), name }),
    onError: showFailure,
  });
