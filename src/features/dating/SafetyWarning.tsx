import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function SafetyWarning(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="info" icon={ShieldAlert} message={t('dating.safetyWarning')} />;
}
