import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { languageSchema } from '../../domain/schemas';
import { SignOutButton } from '../../features/account/SignOutButton';
import { useLanguageSetting } from '../../features/account/useLanguageSetting';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguageSetting();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <SelectField
          label={t('settings.language')}
          options={languageSchema.options.map(value => ({ value, label: t(`settings.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
