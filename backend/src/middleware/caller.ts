import { chooseLanguage } from '@benchpot/domain/i18n/languages';
import type { Request } from 'express';
import type { Caller } from '../db/asUser';

export const getCaller = (request: Request): Caller => ({
  token: /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1],
  language: chooseLanguage(request.acceptsLanguages()),
});
