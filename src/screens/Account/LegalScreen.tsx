import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { LegalText } from '../../features/account/LegalText';
import type { ScreenProps } from '../../navigation/types';

export function LegalScreen({
  route,
}: ScreenProps<'CommunityRules' | 'PrivacyNotice'>): ReactElement {
  const { t } = useTranslation();
  const document = route.name === 'CommunityRules' ? 'rules' : 'privacy';
  return (
    <Screen title={t(`legal.${document}`)}>
      <ScrollContent>
        <LegalText document={document} />
      </ScrollContent>
    </Screen>
  );
}
