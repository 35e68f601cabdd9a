import { noticesContract } from '@benchpot/domain/contract/notices';
import { getPreferences, updatePreferences } from '../../services/notices/preferences';
import { handle } from '../handler';

export const preferenceHandlers = [
  handle(noticesContract.getPreferences, async scope => {
    const { team, user } = scope;
    const preferences = await getPreferences(scope, { teamId: team.id, userId: user.id });
    return { ...preferences, email: user.email, isEmailConfirmed: user.emailConfirmedAt !== null };
  }),

  handle(noticesContract.updatePreferences, async (scope, changes) => {
    await updatePreferences(scope, { teamId: scope.team.id, userId: scope.user.id }, changes);
    return {};
  }),
];
