import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useLock } from '../../context/LockContext';
import { useCurrentUser } from '../../context/SessionContext';
import { useOwnDocuments } from '../../store/useOwnDocuments';

/** Switching on prompts too, which proves that this phone can unlock. */
export function LockSwitch(): ReactElement {
  const { t } = useTranslation();
  const { unlockApp } = useLock();
  const { updateSettings } = useOwnDocuments();
  const { settings } = useCurrentUser();

  async function setLockEnabled(isLockEnabled: boolean): Promise<void> {
    if (await unlockApp()) {
      await updateSettings({ isLockEnabled });
    }
  }

  return (
    <SwitchRow
      icon={LockKeyhole}
      title={t('lock.setting')}
      subtitle={t('lock.settingHint')}
      value={settings.isLockEnabled}
      onChange={setLockEnabled}
    />
  );
}
