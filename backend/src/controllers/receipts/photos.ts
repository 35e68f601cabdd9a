import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { isPremium } from '@benchpot/domain/rules/premium';
import type { MemberScope, TeamScope } from '../../db/scope';
import { conflict, forbidden, found } from '../../refusals';
import { normalisePicture } from '../../services/pictures';
import { AfterCommit, handle, type InTransaction } from '../handler';
import { findChangeableReceipt } from './queries';

const MAX_SIDE_PIXELS = 2000;

const deletePhotoRow = ({ db, team }: TeamScope, receiptId: string) =>
  db
    .deleteFrom('receiptPhotos')
    .where('teamId', '=', team.id)
    .where('receiptId', '=', receiptId)
    .execute();

async function replacePhotoRow(scope: TeamScope, receiptId: string, jpeg: Buffer) {
  await deletePhotoRow(scope, receiptId);
  return scope.db
    .insertInto('receiptPhotos')
    .values({ teamId: scope.team.id, receiptId, jpeg })
    .returning('id as photoId')
    .executeTakeFirstOrThrow();
}

export async function readPhoto({ db, team }: TeamScope, receiptId: string) {
  const photo = await db
    .selectFrom('receiptPhotos')
    .select('jpeg')
    .where('teamId', '=', team.id)
    .where('receiptId', '=', receiptId)
    .executeTakeFirst();
  return found(photo).jpeg;
}

export const setPhoto = handle(receiptsContract.setPhoto, async (scope, { receiptId }, getFile) => {
  const receipt = await findChangeableReceipt(scope, receiptId);
  if (receipt.isVoid) throw conflict('receiptVoided');
  if (!isPremium(scope.team, scope.now)) throw forbidden('photoNeedsPremium');
  const { bytes } = getFile();
  // Decoding a large image is slow, so it runs without the team's lock.
  return new AfterCommit(async (inTransaction: InTransaction<MemberScope>) => {
    const jpeg = await normalisePicture(bytes, MAX_SIDE_PIXELS, 'inside');
    return inTransaction(writeScope => replacePhotoRow(writeScope, receiptId, jpeg));
  });
});

export const deletePhoto = handle(receiptsContract.deletePhoto, async (scope, { receiptId }) => {
  await findChangeableReceipt(scope, receiptId);
  await deletePhotoRow(scope, receiptId);
  return {};
});
