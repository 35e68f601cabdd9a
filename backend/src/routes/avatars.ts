import { id } from '@benchpot/domain/contract/fields';
import { Router } from 'express';
import { asSystem } from '../db/asSystem';
import { found } from '../refusals';
import type { Runtime } from '../runtime';

/**
 * An image request carries no session, so the random id is the credential. Only teammates receive
 * it, and each upload gets a new one, which also makes the response immutable.
 */
export const createAvatarRouter = (runtime: Runtime) =>
  Router().get('/api/avatars/:avatarId', async (request, response) => {
    const avatarId = found(id.safeParse(request.params.avatarId).data);
    const avatar = await asSystem(runtime, ({ db }) =>
      db.selectFrom('avatars').select('jpeg').where('id', '=', avatarId).executeTakeFirst(),
    );
    const { jpeg } = found(avatar);
    response.set('Cache-Control', 'private, max-age=31536000, immutable').type('jpeg').send(jpeg);
  });
