import type { Language } from '@benchpot/domain/i18n/languages';
import type { NoticeRow } from '../../db/tables/notices';
import { getTranslator } from '../../i18n/translate';

/** Returns the notice's text in `language`, and the absolute path of the screen that it opens. */
export function renderNotice(
  notice: Pick<NoticeRow, 'kind' | 'params' | 'memberIdsByParam' | 'teamId' | 'path'>,
  language: Language,
) {
  const translate = getTranslator(language);
  const { kind, teamId, path } = notice;
  const params = { ...notice.params };
  for (const param of Object.keys(notice.memberIdsByParam)) {
    params[param] ??= translate('general.formerMember');
  }
  return {
    title: translate(`notices.${kind}.title`, params),
    body: translate(`notices.${kind}.body`, params),
    path: `/teams/${teamId}/${path}`,
  };
}
