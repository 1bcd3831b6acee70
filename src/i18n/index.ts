import { mapValues } from 'es-toolkit';
import { createInstance, type TFunction } from 'i18next';
import type { ErrorDetails } from '../domain/errors';
import type { Language } from '../domain/schemas';
import { messages, type Message, type MessageKey } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Record<MessageKey, string> };
  }
}

function selectLanguage(
  group: Record<string, Message>,
  language: Language,
): Record<string, string> {
  const entries = Object.entries(group).flatMap(([name, message]) => {
    const singular = language === 'en' && message.enOne ? [[`${name}_one`, message.enOne]] : [];
    return [[name, message[language]], ...singular];
  });
  return Object.fromEntries(entries);
}

/** Shared by the app and the server, so this directory imports no React. */
export const i18n = createInstance();

void i18n.init({
  lng: 'vi',
  initAsync: false,
  // React Native renders plain text, and the server escapes where it builds HTML.
  interpolation: { escapeValue: false },
  resources: {
    vi: { translation: mapValues(messages, group => selectLanguage(group, 'vi')) },
    en: { translation: mapValues(messages, group => selectLanguage(group, 'en')) },
  },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

export function getCurrentLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'vi';
}

export function translateError(
  { code, params }: ErrorDetails,
  language: Language = getCurrentLanguage(),
): string {
  // A newer server can send a code that this version of the app has no message for.
  return getTranslator(language)([`errors.${code}`, 'errors.unknown'], params);
}
