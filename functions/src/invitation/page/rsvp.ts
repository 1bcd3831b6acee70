import { range } from 'es-toolkit';
import { html } from 'hono/html';
import {
  answerSchema,
  getMaxHeadcount,
  type ReplyFields,
} from '../../../../src/domain/invitation/reply';
import { LIMITS } from '../../../../src/domain/limits';
import type { Ceremony } from '../../../../src/domain/project/collections';
import { formatDate, formatShortDate } from '../../../../src/i18n/formatting';
import { getGuestName } from './cover';
import { renderSection, type Html, type PageContext } from './elements';
import {
  getFormState,
  renderFieldError,
  renderForm,
  renderNameField,
  renderNotice,
  renderTextArea,
  type FormOutcomes,
  type FormValues,
} from './formElements';

export type RsvpData = { ownReplies: ReplyFields[]; partyIndex: number; forms: FormOutcomes };

export function renderRsvpSection(page: PageContext, data: RsvpData): Html {
  const { t, guest, ceremonies, isRsvpOpen, getPath } = page;
  const reply = data.ownReplies[data.partyIndex];
  const form = getFormState(data.forms, 'rsvp', getInitialValues(page, reply));
  const hasReplied = reply !== undefined || data.forms.savedFormId === 'rsvp';
  const action = `${getPath('/rsvp', { party: String(data.partyIndex) })}#rsvp`;
  const nameField = guest
    ? html`<p class="replying-for">
        <small>${t('cardForm.replyingFor')}</small> <b>${getGuestName(page)}</b>
      </p>`
    : renderNameField(form, {
        name: 'name',
        label: t('cardForm.name'),
        maxLength: LIMITS.nameLength,
      });

  const fields = html`${nameField} ${renderFieldError(form, 'answers')}
  ${ceremonies.map(ceremony => renderAnswerFields(page, ceremony, form.values))}
  ${renderTextArea(form, { name: 'note', label: t('cardForm.note'), maxLength: LIMITS.noteLength })}
  ${isRsvpOpen && html`<button class="button">${t(reply ? 'cardForm.updateReply' : 'cardForm.submitReply')}</button>`}`;

  return renderSection(
    'rsvp',
    t('cardForm.rsvp'),
    html`${renderStatus(page, hasReplied && !form.failure)}
    ${isRsvpOpen && renderFieldError(form, '')}
    ${renderForm(page, { action, isDisabled: !isRsvpOpen }, fields)} ${renderPartyLinks(page, data)}`,
  );
}

/** A personal link shows the guest's current state, which the planners may have changed since the reply. */
function getInitialValues(
  { guest, ceremonies }: PageContext,
  reply: ReplyFields | undefined,
): FormValues {
  const values: FormValues = { name: reply?.name, note: reply?.note };
  for (const { id } of ceremonies) {
    const answer = guest
      ? guest.attendance[id]
      : reply?.answers.find(({ ceremonyId }) => ceremonyId === id);
    values[`rsvp-${id}`] = answer?.rsvp;
    values[`headcount-${id}`] = answer?.headcount.toString();
  }
  return values;
}

function renderStatus(
  { t, language, content, isRsvpOpen }: PageContext,
  hasReplied: boolean,
): Html {
  if (!isRsvpOpen) {
    return renderNotice(t('errors.rsvpClosed'));
  }
  if (hasReplied) {
    return renderNotice(t('cardForm.replySaved'));
  }
  const deadline =
    content.rsvpDeadline &&
    t('cardForm.deadline', { date: formatDate(content.rsvpDeadline, language) });
  return html`<p>${t('cardForm.rsvpIntro')} <small>${deadline}</small></p>`;
}

function renderAnswerFields(
  { t, language, content, guest, ceremonies }: PageContext,
  { id, title, date }: Ceremony,
  values: FormValues,
): Html {
  const choices = answerSchema.shape.rsvp.options.map(
    rsvp =>
      html`<label class="choice">
        <input
          type="radio"
          name="rsvp-${id}"
          value="${rsvp}"
          ${values[`rsvp-${id}`] === rsvp && 'checked'}
          ${ceremonies.length === 1 && 'required'}
        />
        <span>${t(`cardForm.${rsvp}`)}</span>
      </label>`,
  );
  const headcounts = range(1, getMaxHeadcount(content, guest) + 1).map(
    count =>
      html`<option ${values[`headcount-${id}`] === String(count) && 'selected'}>${count}</option>`,
  );
  return html`<fieldset class="answer">
    <legend>${title} · ${formatShortDate(date, language)}</legend>
    <div class="choices">${choices}</div>
    <label class="headcount"
      >${t('cardForm.headcount')}<select name="headcount-${id}">
        ${headcounts}
      </select></label
    >
  </fieldset>`;
}

/** Lets one phone switch between the people whom it has answered for, and add another. */
function renderPartyLinks(
  { t, guest, isRsvpOpen, getPath }: PageContext,
  { ownReplies, partyIndex }: RsvpData,
): Html[] {
  if (guest || !isRsvpOpen) {
    return [];
  }
  const labels = [
    ...ownReplies.map(({ name }) => t('cardForm.editReplyOf', { name })),
    t('cardForm.replyForOther'),
  ];
  return labels
    .map(
      (label, index) =>
        html`<a class="button outlined" href="${getPath('', { party: String(index) })}#rsvp"
          >${label}</a
        >`,
    )
    .filter((_link, index) => index !== partyIndex);
}
