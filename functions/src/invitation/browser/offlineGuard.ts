import { requireElement } from './dom';

/** Submitting offline would replace the page, and what was typed, with the browser's error page. */
export function preventOfflineSubmit(form: HTMLFormElement): void {
  const errorElement = requireElement(form, '[data-offline-error]');
  form.addEventListener('submit', event => {
    errorElement.hidden = navigator.onLine;
    if (!navigator.onLine) {
      event.preventDefault();
      errorElement.scrollIntoView({ block: 'nearest' });
    }
  });
}
