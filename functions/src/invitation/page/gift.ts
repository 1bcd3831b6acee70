import { html } from 'hono/html';
import type { GiftAccount } from '../../../../src/domain/invitation/content';
import { getBankName } from '../../../../src/domain/invitation/vietQr';
import type { MediaView } from '../../../../src/domain/media/media';
import {
  renderCopyButton,
  renderIcon,
  renderSection,
  type Html,
  type PageContext,
} from './elements';

/** The accounts stay folded until a guest asks for them. */
export function renderGiftSection(page: PageContext, images: MediaView[]): Html | null {
  const { t, content } = page;
  const panelsByMode = {
    off: [],
    bank: content.giftAccounts.map(account => renderAccount(page, account)),
    image: images.map(image => renderImage(page, image)),
  };
  const panels = panelsByMode[content.giftMode];
  if (panels.length === 0) {
    return null;
  }
  return renderSection(
    'gift',
    t('card.gift'),
    html`<p>${t('card.giftIntro')}</p>
      <details>
        <summary class="button outlined">${renderIcon('gift')}${t('card.openGift')}</summary>
        ${panels}
      </details>`,
  );
}

function renderAccount(
  page: PageContext,
  { side, bankBin, account, holderName }: GiftAccount,
): Html {
  const { t, getPath } = page;
  const imagePath = getPath(`/gift-codes/${side}`);
  return html`<article class="panel">
    <h3>${t(`card.${side}Family`)}</h3>
    <img src="${imagePath}" alt="${t('card.giftQrCode')}" width="200" height="200" loading="lazy" />
    <p>
      <small>${getBankName(bankBin)}</small> <b class="account">${account}</b>
      <small>${holderName}</small>
    </p>
    <div class="actions">
      ${renderCopyButton(page, t('card.copyAccount'), account)} ${renderSaveLink(page, imagePath)}
    </div>
  </article>`;
}

function renderImage(page: PageContext, { id, url }: MediaView): Html {
  return html`<article class="panel">
    <img src="${url}" alt="${page.t('card.giftQrCode')}" loading="lazy" />
    <div class="actions">${renderSaveLink(page, page.getPath(`/gift-images/${id}`))}</div>
  </article>`;
}

function renderSaveLink({ t }: PageContext, path: string): Html {
  return html`<a class="action" href="${path}">${renderIcon('download')}${t('card.saveImage')}</a>`;
}
