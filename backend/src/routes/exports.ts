import { EXPORT_FILES, exportQuery } from '@benchpot/domain/contract/exports';
import { checkInput } from '@benchpot/domain/i18n/problems';
import { Router } from 'express';
import { createExport } from '../controllers/exports';
import { asMember } from '../db/asUser';
import { getCaller } from '../middleware/caller';
import { Refusal } from '../refusals';
import type { Runtime } from '../runtime';

export function createExportRouter(runtime: Runtime) {
  const router = Router();
  for (const file of EXPORT_FILES) {
    router.get(`/api/teams/:teamId/exports/${file}`, async (request, response) => {
      const access = { teamId: request.params.teamId, permission: 'admin' } as const;
      const body = await asMember(runtime, getCaller(request), access, scope => {
        const query = checkInput(exportQuery, request.query);
        if ('problems' in query) throw new Refusal(400, { code: 'invalidInput' }, query.problems);
        return createExport(scope, file, query.value);
      });
      response.attachment(file).send(body);
    });
  }
  return router;
}
