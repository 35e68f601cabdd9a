import { deletePhoto, setPhoto } from './photos';
import { getReceipt, listReceipts } from './readReceipts';
import { createReceipt, updateReceipt, voidReceipt } from './writeReceipts';

export const receiptsHandlers = [
  listReceipts,
  getReceipt,
  createReceipt,
  updateReceipt,
  voidReceipt,
  setPhoto,
  deletePhoto,
];
