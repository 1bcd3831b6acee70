import { html } from 'hono/html';
import type { Html, PageContext } from './elements';

/** Also the id of the form's section and the last segment of its action. */
export type FormId = 'rsvp' | 'wishes';
export type FormValues = Record<string, string | undefined>;
/** `fieldName` is empty when the failure concerns the whole form. */
export type FormFailure = {
  formId: FormId;
  values: FormValues;
  fieldName: string;
  message: string;
};
/** The outcome of the form that the visitor has just sent, if any. */
export type FormOutcomes = { failure?: FormFailure; savedFormId?: string };
export type FormState = { values: FormValues; failure?: FormFailure };

type Field = { name: string; label: string; maxLength: number; isRequired?: boolean };

export function getFormState(
  { failure }: FormOutcomes,
  formId: FormId,
  initialValues: FormValues,
): FormState {
  return failure?.formId === formId
    ? { values: failure.values, failure }
    : { values: initialValues };
}

export function renderForm(
  page: PageContext,
  { action, isDisabled }: { action: string; isDisabled?: boolean },
  fields: Html,
): Html {
  return html`<form method="post" action="${action}">
    <input type="hidden" name="deviceId" value="${page.deviceId}" />
    <fieldset class="fields" ${(isDisabled || page.isPreview) && 'disabled'}>
      ${fields}
      <p class="error" role="alert" data-offline-error hidden>${page.t('cardForm.offline')}</p>
    </fieldset>
  </form>`;
}

export function renderFieldError({ failure }: FormState, fieldName: string): Html | false {
  return (
    failure?.fieldName === fieldName && html`<p class="error" role="alert">${failure.message}</p>`
  );
}

export function renderNotice(message: string): Html {
  return html`<p class="notice" role="status">${message}</p>`;
}

export function renderNameField(form: FormState, { name, label, maxLength }: Field): Html {
  return html`<label class="field"
      >${label}<input
        name="${name}"
        value="${form.values[name]}"
        maxlength="${maxLength}"
        autocomplete="name"
        autocapitalize="words"
        required
    /></label>
    ${renderFieldError(form, name)}`;
}

export function renderTextArea(
  form: FormState,
  { name, label, maxLength, isRequired }: Field,
): Html {
  return html`<div class="field">
      <label for="${name}">${label}</label>
      <textarea
        id="${name}"
        name="${name}"
        rows="3"
        maxlength="${maxLength}"
        ${isRequired && 'required'}
      >
${form.values[name]}</textarea>
    </div>
    ${renderFieldError(form, name)}`;
}
