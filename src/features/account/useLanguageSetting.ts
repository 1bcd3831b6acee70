import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../context/SessionContext';
import { writeLanguage } from '../../db/preferences';
import type { Language } from '../../domain/schemas';
import { getCurrentLanguage } from '../../i18n';
import { useIsOnline } from '../../store/hooks';
import { useOwnDocuments } from '../../store/useOwnDocuments';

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

/** Tells the server the phone's language, in which it writes push texts, mail and files. */
export function useServerLanguageSync(): void {
  const { language } = useLanguageSetting();
  const isOnline = useIsOnline();
  const { settings } = useCurrentUser();
  const { updateSettings } = useOwnDocuments();

  // Not run when the stored value changes: two phones with different languages would loop.
  const storeLanguage = useEffectEvent(
    () => isOnline && settings.language !== language && updateSettings({ language }).catch(noop),
  );
  useEffect(() => {
    storeLanguage();
  }, [language, isOnline]);
}
