import type { Language } from '@benchpot/domain/i18n/languages';
import { htmlEscape as html } from 'escape-goat';
import { getTranslator } from '../../i18n/translate';
import { MAIL_LOGO_PATH } from '../mail/layout';
import { getUnsubscribePath, type Subscription } from './unsubscribe';

export type UnsubscribeStep = 'confirm' | 'unsubscribed' | 'resubscribed';

const STYLE = `
  body { margin: 0; padding: 16px; background: #F0F6FF; color: #0A0A0A; font: 15px/1.5 Helvetica, Arial, sans-serif }
  main { max-width: 480px; margin: 8vh auto; border: 2px solid; box-shadow: 4px 4px 0; background: #FFF; overflow-wrap: anywhere }
  header { display: flex; align-items: center; padding: 4px 14px; border-bottom: 2px solid #0A0A0A; background: #024BAB; color: #FFF; font-size: 23px; font-weight: 700 }
  h1, p, form { margin: 20px 24px }
  h1 { font-size: 23px; line-height: 1.25 }
  button { width: 100%; min-height: 48px; margin-bottom: 8px; border: 2px solid; background: #FFD60A; color: inherit;
    font: inherit; font-weight: 700; box-shadow: 4px 4px 0; cursor: pointer }`;

function renderPage(language: Language, title: string, message: string, formHtml = '') {
  const content = html`<h1>${title}</h1><p>${message}</p>` + formHtml;
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><link rel="icon" href="/icon.svg">
<title>${html(title)}</title><style>${STYLE}</style></head>
<body><main><header><img src="${MAIL_LOGO_PATH}" alt="" width="56" height="56">Benchpot</header>${content}</main></body></html>`;
}

export function renderUnsubscribePage(subscription: Subscription, step: UnsubscribeStep) {
  const { language, teamName, preferenceKey, token } = subscription;
  const translate = getTranslator(language);
  const title = translate(
    step === 'confirm' ? `teamMail.stop.${preferenceKey}` : `teamMail.page.${step}.title`,
  );
  const message = translate(`teamMail.page.${step}.message`, { team: teamName });
  const path = getUnsubscribePath(token);
  const [action, label] =
    step === 'unsubscribed'
      ? [`${path}/undo`, translate('teamMail.page.undo')]
      : [path, translate('teamMail.page.unsubscribe')];
  const formHtml = html`<form method="post" action="${action}"><button>${label}</button></form>`;
  return renderPage(language, title, message, formHtml);
}

export function renderInvalidLinkPage(language: Language) {
  const translate = getTranslator(language);
  return renderPage(
    language,
    translate('teamMail.page.invalid.title'),
    translate('teamMail.page.invalid.message'),
  );
}
