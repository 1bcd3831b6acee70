import { languageSchema, type Language } from '../domain/schemas';
import { readValue, writeValue } from './storage';

const LANGUAGE_KEY = 'preferences/language';

export async function readLanguage(): Promise<Language> {
  return (await readValue(LANGUAGE_KEY, languageSchema)) ?? 'vi';
}

export function writeLanguage(language: Language): Promise<void> {
  return writeValue(LANGUAGE_KEY, language);
}
