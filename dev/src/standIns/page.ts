import { htmlEscape } from 'escape-goat';

const STYLE = `
  body { margin: 0; background: #F0F6FF; color: #0A0A0A; font: 15px/1.45 system-ui, sans-serif }
  header { padding: 10px 16px; background: #0A0A0A; color: #FFF; font-size: 13px }
  main { max-width: 520px; margin: 24px auto; padding: 0 16px; display: grid; gap: 14px }
  h1, p { margin: 0 }
  .card { display: block; padding: 16px; border: 2px solid; background: #FFF; color: inherit; text-decoration: none }
  form { display: grid; gap: 12px }
  button { min-height: 48px; border: 2px solid #0A0A0A; background: #FFF; font: inherit; font-weight: 700; cursor: pointer }
  button.main { background: #00C48C; box-shadow: 4px 4px 0 #0A0A0A }
  iframe { width: 100%; height: 75vh; border: 2px solid; box-sizing: border-box }
  small { color: #5B6270 }`;

/** A plain page that cannot be mistaken for the app. The body is HTML, already escaped. */
export const standInPage = (title: string, body: string) => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<link rel="icon" href="data:,"><title>${htmlEscape(title)}</title><style>${STYLE}</style></head>
<body><header>Benchpot development stand-in</header><main><h1>${htmlEscape(title)}</h1>${body}</main></body></html>`;
