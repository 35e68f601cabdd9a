import { contestFine, upholdFine } from './contests';
import { getFineCounts } from './getFineCounts';
import { getStatistics } from './getStatistics';
import { giveFine } from './giveFine';
import { addRule, addRules, listRules, updateRule } from './rules';

export const finesHandlers = [
  giveFine,
  getFineCounts,
  getStatistics,
  contestFine,
  upholdFine,
  listRules,
  addRule,
  addRules,
  updateRule,
];
