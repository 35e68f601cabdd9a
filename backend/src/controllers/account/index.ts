import { accountContract } from '@benchpot/domain/contract/account';
import { handle } from '../handler';
import { credentialHandlers } from './credentials';
import { deleteAccount } from './deleteAccount';
import { exportData } from './exportData';
import { getAccount, removePicture, setPicture, updateAccount } from './profile';

export const accountHandlers = [
  handle(accountContract.get, getAccount),
  handle(accountContract.update, updateAccount),
  handle(accountContract.setPicture, (_scope, _input, getFile) => setPicture(getFile())),
  handle(accountContract.removePicture, removePicture),
  ...credentialHandlers,
  handle(accountContract.exportData, exportData),
  handle(accountContract.delete, deleteAccount),
];
