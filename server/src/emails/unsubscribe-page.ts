import type { Language } from '@tickover/domain';

import { BUTTON_STYLE, renderLinkButton, renderPage, renderParagraph } from './layout';
import { LOCALIZATIONS } from './localization';
import type { EmailTexts } from './texts/email-texts';

type UnsubscribeState = keyof EmailTexts['unsubscribe'];

export function renderUnsubscribePage(language: Language, state: UnsubscribeState): string {
  const { texts } = LOCALIZATIONS[language];
  const { title, message } = texts.unsubscribe[state];
  // A form with no action posts to the page's own URL, which has the token.
  const actionHtml =
    state === 'confirm'
      ? `<form method="post" style="margin:20px 0 0"><button style="${BUTTON_STYLE}">${texts.reminder.unsubscribe}</button></form>`
      : renderLinkButton(texts.openApp, '/');

  return renderPage({ language, title, contentHtml: renderParagraph(message) + actionHtml });
}
