import { html } from 'hono/html';
import type { ErrorDetails } from '../../../../src/domain/errors';
import { THEMES } from '../../../../src/domain/invitation/themes';
import type { Language } from '../../../../src/domain/schemas';
import { getTranslator, translateError } from '../../../../src/i18n';
import { renderDocument } from './document';
import { renderOrnament, type Html } from './elements';

export function renderErrorPage(error: ErrorDetails, language: Language): Html {
  const t = getTranslator(language);
  const isNotFound = error.code === 'notFound';
  const title = t(isNotFound ? 'card.notFoundTitle' : 'card.errorTitle');
  return renderDocument(
    { language, title, theme: { themeId: 'lotus', colorId: 'rose' } },
    html`<main class="single error-page">
      ${renderOrnament(THEMES.lotus.artwork.emblem, 'seal')}
      <h1>${title}</h1>
      <p>${isNotFound ? t('card.notFoundMessage') : translateError(error, language)}</p>
    </main>`,
  );
}
