// Mail clients remove style sheets and support no flexbox, so this is tables with inline styles.
// Each function escapes its text parameters. A parameter whose name ends in `Html` is markup.

import type { Language } from '@tickover/domain';
import { escapeHtml } from '@tickover/formats';

/** The app's light theme. */
export const COLORS = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  text: '#11181C',
  secondaryText: '#5F676C',
  divider: '#E6E8EA',
  accent: '#0A7EA4',
  accentForeground: '#FFFFFF',
  accentText: '#086A8A',
  accentBackground: '#E1F0F5',
};

const FONT_FAMILY = "system-ui,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
export const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellspacing="0" cellpadding="0"';
export const BUTTON_STYLE = `display:inline-block;padding:14px 24px;border:0;border-radius:12px;background:${COLORS.accent};color:${COLORS.accentForeground};font:600 16px/20px ${FONT_FAMILY};text-decoration:none;cursor:pointer`;

interface Page {
  language: Language;
  title: string;
  subtitle?: string;
  /** What an inbox shows after the subject. */
  previewText?: string;
  /** Shown to the right of the title. */
  headerAsideHtml?: string;
  contentHtml: string;
  footerHtml?: string;
}

export function renderParagraph(text: string): string {
  return `<p style="margin:16px 0 0">${escapeHtml(text)}</p>`;
}

export function renderPanel(contentHtml: string): string {
  return `<div style="margin-top:16px;padding:16px;border-radius:12px;background:${COLORS.accentBackground};color:${COLORS.accentText}">${contentHtml}</div>`;
}

export function renderLinkButton(label: string, url: string): string {
  return `<p style="margin:20px 0 0"><a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeHtml(label)}</a></p>`;
}

function renderHeader({ title, subtitle, headerAsideHtml = '' }: Page): string {
  const subtitleHtml = subtitle
    ? `<div style="font-size:14px;color:${COLORS.secondaryText}">${escapeHtml(subtitle)}</div>`
    : '';
  return `<table ${TABLE_ATTRIBUTES}><tr>
<td><h1 style="margin:0;font-size:26px;line-height:32px">${escapeHtml(title)}</h1>${subtitleHtml}</td>
<td align="right">${headerAsideHtml}</td>
</tr></table>`;
}

/** Returns a document that shows the app's paper page with its accent edge. */
export function renderPage(page: Page): string {
  const { language, title, previewText = '', contentHtml, footerHtml = '' } = page;
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<meta name="format-detection" content="telephone=no, date=no">
<title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
<div role="main">
<div style="display:none">${escapeHtml(previewText)}</div>
<table ${TABLE_ATTRIBUTES} style="background:${COLORS.background}"><tr><td align="center" style="padding:24px 12px">
<table ${TABLE_ATTRIBUTES} style="max-width:560px;table-layout:fixed;font:16px/1.45 ${FONT_FAMILY};color:${COLORS.text};text-align:left;overflow-wrap:anywhere;word-break:break-word">
<tr><td style="padding:0 24px 12px;font-size:18px;font-weight:700;color:${COLORS.accentText}">Tickover</td></tr>
<tr><td style="border-left:4px solid ${COLORS.accent};border-radius:8px;background:${COLORS.surface}">
<div style="padding:20px 20px 14px;border-bottom:1px solid ${COLORS.accent}">${renderHeader(page)}</div>
<div style="padding:0 20px 24px">${contentHtml}</div>
</td></tr>
<tr><td style="padding:16px 24px;font-size:13px;color:${COLORS.secondaryText}">${footerHtml}</td></tr>
</table>
</td></tr></table>
</div>
</body>
</html>`;
}

/** Returns the plain-text part of an email. */
export function joinParagraphs(paragraphs: string[]): string {
  return `${paragraphs.join('\n\n')}\n`;
}
