import { noticesContract } from '@benchpot/domain/contract/notices';
import { withSystemRights } from '../../db/asSystem';
import { conflict } from '../../refusals';
import { hashToken } from '../../support/tokens';
import { handle } from '../handler';

export const deviceHandlers = [
  handle(noticesContract.registerDevice, async (scope, { deviceToken }) => {
    const { db, user, sessionId, world } = scope;
    // A registered device suppresses mail, so none is stored unless pushes can be sent.
    if (!world.pushSender) throw conflict('pushUnavailable');

    const tokenHash = hashToken(deviceToken);
    const owner = { userId: user.id, sessionId };
    await db
      .deleteFrom('devices')
      .where('sessionId', '=', sessionId)
      .where('tokenHash', '<>', tokenHash)
      .execute();
    // The conflicting row may belong to the phone's previous user, whom row-level security hides.
    await withSystemRights(scope, () =>
      db
        .insertInto('devices')
        .values({ ...owner, token: deviceToken, tokenHash })
        .onConflict(duplicate => duplicate.column('tokenHash').doUpdateSet(owner))
        .execute(),
    );
    return {};
  }),

  handle(noticesContract.unregisterDevice, async ({ db, sessionId }) => {
    await db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
    return {};
  }),
];
