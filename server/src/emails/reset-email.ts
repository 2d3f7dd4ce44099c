import type { Language } from '@tickover/domain';

import type { EmailContent } from '../mail/mailer';
import { joinParagraphs, renderPage, renderPanel, renderParagraph } from './layout';
import { LOCALIZATIONS } from './localization';

interface ResetEmailOptions {
  language: Language;
  code: string;
  lifetimeMinutes: number;
}

const CODE_STYLE =
  'font-size:32px;line-height:40px;font-weight:700;letter-spacing:4px;text-align:center;white-space:nowrap';

export function createResetEmail({
  language,
  code,
  lifetimeMinutes,
}: ResetEmailOptions): EmailContent {
  const { subject, title, introduction, expiry, footer } = LOCALIZATIONS[language].texts.reset;

  return {
    subject,
    html: renderPage({
      language,
      title,
      previewText: expiry(lifetimeMinutes),
      contentHtml:
        renderParagraph(introduction) +
        renderPanel(`<div style="${CODE_STYLE}">${code}</div>`) +
        renderParagraph(expiry(lifetimeMinutes)),
      footerHtml: footer,
    }),
    text: joinParagraphs([introduction, code, expiry(lifetimeMinutes), footer]),
  };
}
