import { id } from '@benchpot/domain/contract/fields';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { Router } from 'express';
import { readPhoto } from '../controllers/receipts/photos';
import { asMember } from '../db/asUser';
import { getCaller } from '../middleware/caller';
import { found } from '../refusals';
import type { Runtime } from '../runtime';

/** Serves a receipt's photo to its team, at the path to which it was uploaded. */
export const createPhotoRouter = (runtime: Runtime) =>
  Router().get(receiptsContract.setPhoto.path, async (request, response) => {
    const { teamId, receiptId } = request.params;
    const jpeg = await asMember(
      runtime,
      getCaller(request),
      { teamId, permission: 'member' },
      scope => readPhoto(scope, found(id.safeParse(receiptId).data)),
    );
    response.type('image/jpeg').send(jpeg);
  });
