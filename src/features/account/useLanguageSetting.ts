import { useTranslation } from 'react-i18next';
import { writeLanguage } from '../../db/preferences';
import type { Language } from '../../domain/schemas';
import { getCurrentLanguage } from '../../i18n';

export function useLanguageSetting(): {
  language: Language;
  setLanguage(language: Language): Promise<void>;
} {
  const { i18n } = useTranslation();
  return {
    language: getCurrentLanguage(),
    async setLanguage(language) {
      await i18n.changeLanguage(language);
      await writeLanguage(language);
    },
  };
}
