import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

const STYLES = `
body { margin: 0; background: #E8ECE9; color: #0F1618; font: 16px/1.5 system-ui, sans-serif; }
main { box-sizing: border-box; width: min(440px, 100% - 40px); margin: 12vh auto; padding: 28px;
  background: #FFFFFF; border: 1px solid #D3DAD6; border-radius: 12px; }
header { color: #A24428; font-size: 12px; font-weight: 700; letter-spacing: 1.4px; }
h1 { margin: 8px 0; font-size: 28px; font-weight: 500; letter-spacing: -0.8px; line-height: 1.15; }
p, li, label { color: #3B484A; }
input, .button { box-sizing: border-box; display: block; width: 100%; padding: 14px; border-radius: 8px; }
input { margin-top: 6px; border: 1px solid #5A6666; font: inherit; }
.button { margin-top: 20px; border: 0; background: #0F1618; color: #FFFFFF; cursor: pointer;
  font: 700 13px/20px system-ui, sans-serif; letter-spacing: 1.4px; text-align: center;
  text-decoration: none; text-transform: uppercase; }
@media (prefers-color-scheme: dark) {
  body { color-scheme: dark; background: #0F1618; color: #EEF2F0; }
  main { background: #1A2325; border-color: #2E3A3C; }
  header { color: #EE9C7E; }
  p, li, label { color: #C2CCC9; }
  input { background: #232E30; }
  .button { background: #EEF2F0; color: #0F1618; }
}`;

/** Renders a standalone page or email. The caller escapes the values inside `bodyHtml`. */
export function renderHtmlPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLES}</style>
</head>
<body><main><header>SORREL</header><h1>${escapeHtml(title)}</h1>${bodyHtml}</main></body>
</html>`;
}

export function renderParagraph(text: string): string {
  return `<p>${escapeHtml(text)}</p>`;
}

export function renderLinkButton(label: string, url: string): string {
  return `<a class="button" href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;
}

export function sendHtml(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(html);
}
