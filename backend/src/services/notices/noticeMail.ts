import { formatMoney } from '@benchpot/domain/i18n/formats';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import { getMailPreferenceKey } from '@benchpot/domain/rules/notices';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { getTranslator, type Translate } from '../../i18n/translate';
import { composeMail } from '../mail/layout';
import { listPayableCharges } from '../money/charges';
import { getStatementUrl } from '../statementLinks';
import type { DeliverableNotice } from './deliverableNotice';
import { renderNotice } from './renderNotice';
import { createUnsubscribeUrl } from './unsubscribe';

const MAX_LISTED_CHARGES = 25;

function formatChargeLabel(translate: Translate, { kind, reason, times, chargedOn }: ChargeRow) {
  if (kind === 'owed_back') return translate('teamMail.owedBack', { date: chargedOn });
  return translate('teamMail.charge', { reason, count: times, date: chargedOn });
}

/** Returns undefined if none of the reminder's charges is still payable. */
async function getReminderContent(scope: TeamScope, notice: DeliverableNotice) {
  const chargeIds = new Set(notice.chargeIds);
  const payableCharges = await listPayableCharges(scope, notice.memberId);
  const charges = payableCharges.filter(charge => chargeIds.has(charge.id));
  if (charges.length === 0) return undefined;

  const translate = getTranslator(notice.language);
  const formatUnpaidSum = (rows: readonly ChargeRow[]) =>
    formatMoney(sumOf(rows, unpaidCents), scope.team.currency, notice.language);
  const table = charges.slice(0, MAX_LISTED_CHARGES).map(charge => ({
    label: formatChargeLabel(translate, charge),
    value: formatUnpaidSum([charge]),
  }));
  const unlistedCharges = charges.slice(MAX_LISTED_CHARGES);
  if (unlistedCharges.length > 0) {
    table.push({
      label: translate('teamMail.moreCharges', { count: unlistedCharges.length }),
      value: formatUnpaidSum(unlistedCharges),
    });
  }
  const action = {
    label: translate('teamMail.pay', { amount: formatUnpaidSum(charges) }),
    url: await getStatementUrl(scope, notice.memberId),
    isPayment: true,
  };
  return { table, action };
}

/** Returns undefined for a reminder that no longer applies. */
export async function composeNoticeMail(scope: TeamScope, notice: DeliverableNotice) {
  const { email, language, teamName } = notice;
  const translate = getTranslator(language);
  const { title, body, path } = renderNotice(notice, language);
  const appLink = {
    label: translate('teamMail.open'),
    url: scope.world.settings.PUBLIC_URL + path,
  };
  const content = notice.chargeIds ? await getReminderContent(scope, notice) : { action: appLink };
  if (!content) return undefined;

  const unsubscribeUrl = await createUnsubscribeUrl(scope, notice.id);
  return composeMail(scope, {
    ...content,
    to: email,
    language,
    subject: translate('teamMail.subject', { team: teamName, title }),
    heading: title,
    paragraphs: [body],
    smallPrint: translate('teamMail.footer', { team: teamName }),
    smallLink: {
      label: translate(`teamMail.stop.${getMailPreferenceKey(notice.category)}`),
      url: unsubscribeUrl,
    },
    // RFC 8058
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}
