import type { Language } from '@benchpot/domain/i18n/languages';
import { htmlEscape as html } from 'escape-goat';
import type { Scope } from '../../db/scope';
import { getTranslator } from '../../i18n/translate';
import type { Mail } from '../../ports/mailer';

/** A file of the web build. */
export const MAIL_LOGO_PATH = '/icon-192.png';

interface Link {
  label: string;
  url: string;
}

export interface Letter {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A code to type over. */
  code?: string;
  warning?: string;
  table?: { label: string; value: string }[];
  action?: Link & { isPayment?: boolean };
  smallPrint?: string;
  smallLink?: Link;
  headers?: Mail['headers'];
}

// Mail clients drop style sheets, so every style is inline.
const OUTLINE = 'border:2px solid #0A0A0A';
const SHADOW = 'box-shadow:4px 4px 0 #0A0A0A';
const BLUE = 'background:#024BAB;color:#FFFFFF';
const YELLOW = 'background:#FFD60A;color:#0A0A0A';
const CELL = 'padding:10px 12px;border-bottom:1px solid #E6E6E6';
const SMALL = 'font-size:13px;color:#5B6270';
const LOGO_SIZE = 56;

function renderContent(letter: Letter) {
  const { heading, paragraphs, code, warning, table, action, smallPrint, smallLink } = letter;
  const rows = table?.map(
    ({ label, value }) =>
      html`<tr><td style="${CELL}">${label}</td><td align="right" style="${CELL};padding-left:0;white-space:nowrap"><b>${value}</b></td></tr>`,
  );
  const elements = [
    html`<h1 style="margin:0 0 12px;font-size:23px;line-height:1.2">${heading}</h1>`,
    ...paragraphs.map(paragraph => html`<p>${paragraph}</p>`),
    code &&
      html`<p style="${OUTLINE};${YELLOW};margin:16px 0;padding:10px 0;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center;white-space:nowrap">${code}</p>`,
    warning && html`<p style="${OUTLINE};${YELLOW};padding:12px">${warning}</p>`,
    rows && `<table width="100%" cellspacing="0" style="${OUTLINE}">${rows.join('')}</table>`,
    action &&
      html`<p style="margin:20px 0"><a href="${action.url}" style="${OUTLINE};${SHADOW};${action.isPayment ? YELLOW : BLUE};display:block;padding:12px;font-weight:700;text-align:center;text-decoration:none">${action.label}</a></p>`,
    smallPrint && html`<p style="${SMALL}">${smallPrint}</p>`,
    smallLink &&
      html`<p style="${SMALL}"><a href="${smallLink.url}" style="${SMALL}">${smallLink.label}</a></p>`,
  ];
  return elements.filter(Boolean).join('\n');
}

function toHtml(letter: Letter, logoUrl: string) {
  const { language, subject } = letter;
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${html(subject)}</title></head>
<body style="margin:0;padding:16px;background:#F0F6FF;color:#0A0A0A;font:15px/1.5 'DM Sans',Helvetica,Arial,sans-serif">
<div style="${OUTLINE};${SHADOW};max-width:480px;margin:auto;background:#FFFFFF;word-break:break-word">
<div style="${BLUE};padding:4px 10px;border-bottom:2px solid #0A0A0A"><img src="${html(logoUrl)}" alt="" width="${LOGO_SIZE}" height="${LOGO_SIZE}" style="vertical-align:middle"><b style="font-size:23px;vertical-align:middle">Benchpot</b></div>
<div style="padding:20px 20px 6px">${renderContent(letter)}</div></div>
<p style="${SMALL};text-align:center">${getTranslator(language)('general.tagline')}</p></body></html>`;
}

function toText(letter: Letter) {
  const { heading, paragraphs, code, warning, table, action, smallPrint, smallLink } = letter;
  const formatLink = (link?: Link) => link && `${link.label}: ${link.url}`;
  const rows = table?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const body = [heading, ...paragraphs, code, warning, rows];
  const footer = [formatLink(action), smallPrint, formatLink(smallLink)];
  return [...body, ...footer].filter(Boolean).join('\n\n');
}

/** Every mail in Benchpot's look, with a text part. */
export const composeMail = ({ world }: Scope, letter: Letter): Mail => ({
  to: letter.to,
  subject: letter.subject,
  headers: letter.headers,
  text: toText(letter),
  html: toHtml(letter, world.settings.PUBLIC_URL + MAIL_LOGO_PATH),
});
