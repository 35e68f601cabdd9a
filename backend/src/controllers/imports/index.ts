import { importsContract } from '@benchpot/domain/contract/imports';
import { handle } from '../handler';
import { confirmStatement } from './confirmStatement';
import { previewStatement } from './previewStatement';
import { confirmRoster, previewRoster } from './roster';

export const importsHandlers = [
  handle(importsContract.previewStatement, (scope, { layout }, getFile) =>
    previewStatement(scope, getFile().bytes, layout),
  ),
  handle(importsContract.confirmStatement, confirmStatement),
  handle(importsContract.previewRoster, (scope, _input, getFile) =>
    previewRoster(scope, getFile().bytes),
  ),
  handle(importsContract.confirmRoster, confirmRoster),
];
