import { statementsContract } from '@benchpot/domain/contract/statements';
import { findMember } from '../../services/members';
import {
  findStatementToken,
  formatStatementUrl,
  getOrCreateStatementToken,
  revokeStatementLink,
} from '../../services/statementLinks';
import { handle } from '../handler';
import { statementPageHandlers } from './statementPage';

export const statementsHandlers = [
  ...statementPageHandlers,

  handle(statementsContract.getLink, async (scope, { memberId }) => {
    const member = await findMember(scope, memberId);
    const token = await findStatementToken(scope, member.id);
    return { url: token ? formatStatementUrl(scope, token) : null };
  }),

  handle(statementsContract.createLink, async (scope, { memberId }) => {
    const member = await findMember(scope, memberId);
    const token = await getOrCreateStatementToken(scope, member.id);
    return { token, url: formatStatementUrl(scope, token) };
  }),

  handle(statementsContract.revokeLink, async (scope, { memberId }) => {
    const member = await findMember(scope, memberId);
    await revokeStatementLink(scope, member.id);
    return {};
  }),
];
