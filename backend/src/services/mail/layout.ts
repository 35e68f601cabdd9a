import type { Language } from '@benchpot/domain/i18n/languages';
import { htmlEscape as html } from 'escape-goat';
import { getTranslator } from '../../i18n/translate';
import type { Mail } from '../../ports/mailer';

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
  table?: { label: string; value: string }[];
  action?: Link;
  smallPrint?: string;
  smallLink?: Link;
  headers?: Mail['headers'];
}

const OUTLINE = 'border:2px solid #0A0A0A';
const CELL = 'padding:10px 12px;border-bottom:1px solid #E6E6E6';
const SMALL = 'font-size:13px;color:#5B6270';

function toHtml({
  language,
  heading,
  paragraphs,
  code,
  table,
  action,
  smallPrint,
  smallLink,
}: Letter) {
  const rows = table?.map(
    ({ label, value }) =>
      html`<tr><td style="${CELL}">${label}</td><td align="right" style="${CELL};white-space:nowrap"><b>${value}</b></td></tr>`,
  );
  const content = [
    html`<h1 style="font-size:23px;margin:0 0 12px">${heading}</h1>`,
    ...paragraphs.map(paragraph => html`<p>${paragraph}</p>`),
    code &&
      html`<p style="${OUTLINE};background:#FFD60A;padding:14px;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${code}</p>`,
    rows && `<table width="100%" cellspacing="0" style="${OUTLINE}">${rows.join('')}</table>`,
    action &&
      html`<p style="margin:24px 0"><a href="${action.url}" style="${OUTLINE};display:block;background:#024BAB;color:#FFFFFF;padding:14px;font-weight:700;text-align:center;text-decoration:none;box-shadow:4px 4px 0 #0A0A0A">${action.label}</a></p>`,
    smallPrint && html`<p style="${SMALL}">${smallPrint}</p>`,
    smallLink && html`<p><a href="${smallLink.url}" style="${SMALL}">${smallLink.label}</a></p>`,
  ];
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:16px;background:#F0F6FF;color:#0A0A0A;font:15px/1.5 'DM Sans',Helvetica,Arial,sans-serif">
<div style="${OUTLINE};max-width:480px;margin:auto;background:#FFFFFF">
<div style="background:#024BAB;color:#FFFFFF;padding:18px 24px;border-bottom:2px solid #0A0A0A"><b style="font-size:23px">Benchpot</b><br>${getTranslator(language)('general.tagline')}</div>
<div style="padding:24px">${content.filter(Boolean).join('\n')}</div></div></body></html>`;
}

function toText({ heading, paragraphs, code, table, action, smallPrint, smallLink }: Letter) {
  const spellOut = (link?: Link) => link && `${link.label}: ${link.url}`;
  const rows = table?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return [heading, ...paragraphs, code, rows, spellOut(action), smallPrint, spellOut(smallLink)]
    .filter(Boolean)
    .join('\n\n');
}

/** Every mail in Benchpot's look, with a text part. */
export const composeMail = (letter: Letter): Mail => ({
  to: letter.to,
  subject: letter.subject,
  headers: letter.headers,
  text: toText(letter),
  html: toHtml(letter),
});
