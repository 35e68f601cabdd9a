import { membersContract } from '@benchpot/domain/contract/members';
import { addMember } from '../../services/members';
import { handle } from '../handler';

export const membersHandlers = [handle(membersContract.add, addMember)];
