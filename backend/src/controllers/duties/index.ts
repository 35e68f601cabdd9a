import { assignmentHandlers } from './assignments';
import { dutyTypeHandlers } from './dutyTypes';
import { rosterHandlers } from './roster';
import { suggestionHandlers } from './suggestions';

export const dutiesHandlers = [
  ...dutyTypeHandlers,
  ...rosterHandlers,
  ...suggestionHandlers,
  ...assignmentHandlers,
];
