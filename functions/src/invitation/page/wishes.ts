import { html } from 'hono/html';
import { LIMITS } from '../../../../src/domain/limits';
import type { WishPage } from '../wishes';
import { renderSubpage } from './document';
import { renderParagraphs, renderSection, type Html, type PageContext } from './elements';
import {
  getFormState,
  renderFieldError,
  renderForm,
  renderNameField,
  renderNotice,
  renderTextArea,
  type FormOutcomes,
} from './formElements';

export function renderWishesSection(
  page: PageContext,
  wishPage: WishPage,
  forms: FormOutcomes,
): Html {
  const { t, guest, settings, getPath } = page;
  const form = getFormState(forms, 'wishes', { authorName: guest?.name });
  const savedMessage = t(
    settings.requiresWishApproval ? 'cardForm.wishPending' : 'cardForm.wishSaved',
  );
  const fields = html`${renderNameField(form, { name: 'authorName', label: t('cardForm.wishAuthor'), maxLength: LIMITS.nameLength })}
    ${renderTextArea(form, { name: 'text', label: t('cardForm.wishText'), maxLength: LIMITS.messageLength, isRequired: true })}
    <button class="button">${t('cardForm.submitWish')}</button>`;

  return renderSection(
    'wishes',
    t('cardForm.wishes'),
    html`${forms.savedFormId === 'wishes' && renderNotice(savedMessage)}
    ${renderFieldError(form, '')}
    ${renderForm(page, { action: `${getPath('/wishes')}#wishes` }, fields)}
    ${renderWishList(page, wishPage)}`,
  );
}

export function renderWishesPage(page: PageContext, wishPage: WishPage): Html {
  return renderSubpage(
    page,
    'wishes',
    renderSection('wishes', page.t('cardForm.wishes'), renderWishList(page, wishPage)),
  );
}

function renderWishList({ t, getPath }: PageContext, { wishes, nextCursor }: WishPage): Html {
  const nextPath =
    nextCursor &&
    getPath('/wishes', { createdAt: String(nextCursor.createdAt), id: nextCursor.id });
  const quotes = wishes.map(
    ({ text, authorName }) =>
      html`<blockquote class="wish">${renderParagraphs(text)}<b>${authorName}</b></blockquote>`,
  );
  return html`${quotes}
  ${nextPath && html`<a class="button outlined" href="${nextPath}">${t('cardForm.moreWishes')}</a>`}`;
}
