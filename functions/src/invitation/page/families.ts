import { compact } from 'es-toolkit';
import { html } from 'hono/html';
import { FAMILY_SIDES, type FamilySide } from '../../../../src/domain/invitation/content';
import { getFamilyOrder } from '../../../../src/domain/invitation/invitation';
import { THEMES } from '../../../../src/domain/invitation/themes';
import {
  renderFittedName,
  renderIcon,
  renderOrnament,
  type Html,
  type PageContext,
} from './elements';

/** The announcement with which a Vietnamese card opens: both families, then the couple. */
export function renderFamilies(page: PageContext): Html {
  const { t, content, guest } = page;
  const [firstSide, secondSide] = getFamilyOrder(guest);
  return html`<section id="announcement">
    ${renderOrnament(THEMES[content.themeId].artwork.emblem, 'seal')}
    <div class="families">${renderFamily(page, firstSide)} ${renderFamily(page, secondSide)}</div>
    <p>${t('card.announcement')}</p>
    <div class="couple">
      ${renderPartner(page, firstSide)}
      <span class="ampersand">&</span>
      ${renderPartner(page, secondSide)}
    </div>
  </section>`;
}

export function renderClosing({ t, content, guest }: PageContext): Html {
  const [firstName, secondName] = getFamilyOrder(guest).map(side => content[side].shortName);
  const { footer } = THEMES[content.themeId].artwork;
  const callLinks = FAMILY_SIDES.filter(side => content[side].phone).map(
    side =>
      html`<a class="action" href="tel:${content[side].phone}"
        >${renderIcon('phone')}${t(`card.${side}Call`)}</a
      >`,
  );
  return html`<footer class="closing">
    ${footer && renderOrnament(footer, 'border bottom')}
    <p>${t('card.thanks')}</p>
    <p class="signature"><span>${firstName}</span> <span>& ${secondName}</span></p>
    <div class="actions">${callLinks}</div>
    <small>${t('card.madeWith')}</small>
  </footer>`;
}

function renderFamily({ t, content }: PageContext, side: FamilySide): Html | null {
  const { father, mother, address } = content[side];
  if (!father && !mother && !address) {
    return null;
  }
  return html`<div class="family">
    <p class="label">${t(`card.${side}Family`)}</p>
    ${compact([father, mother]).map(parent => html`<p>${parent}</p>`)}
    <small>${address}</small>
  </div>`;
}

function renderPartner({ t, content }: PageContext, side: FamilySide): Html {
  const getName = (partnerSide: FamilySide): string =>
    content[partnerSide].fullName || content[partnerSide].shortName;
  const { birthOrder } = content[side];
  return html`<p>
    ${renderFittedName(getName(side), FAMILY_SIDES.map(getName))}
    ${birthOrder && html`<span class="label">${t(`${side}BirthOrder.${birthOrder}`)}</span>`}
  </p>`;
}
