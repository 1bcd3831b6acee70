import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useCurrentUser } from '../../context/SessionContext';
import { notificationKindSchema } from '../../domain/notifications/notification';
import { useOwnDocuments } from '../../store/useOwnDocuments';
import { getKindIcon } from './kindIcons';

const KIND_ITEMS = notificationKindSchema.options.map(kind => ({ id: kind }));

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useOwnDocuments();
  const disabledKinds = useCurrentUser().settings.disabledNotificationKinds;

  return (
    <Screen title={t('notifications.title')}>
      <ItemList
        items={KIND_ITEMS}
        header={<AppText color="secondary">{t('notifications.settingsHint')}</AppText>}
        empty={null}
        renderItem={({ id: kind }) => (
          <SwitchRow
            icon={getKindIcon(kind)}
            title={t(`notificationKind.${kind}`)}
            value={!disabledKinds.includes(kind)}
            onChange={() =>
              updateSettings({ disabledNotificationKinds: xor(disabledKinds, [kind]) })
            }
          />
        )}
      />
    </Screen>
  );
}
