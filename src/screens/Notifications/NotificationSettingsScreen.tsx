import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useCurrentUser } from '../../context/SessionContext';
import {
  NOTIFICATION_SECTIONS,
  type NotificationKind,
  type NotificationSection,
} from '../../domain/notifications/notification';
import type { MessageKey } from '../../i18n/messages';
import { useOwnDocuments } from '../../store/useOwnDocuments';

const SECTION_TITLE_KEYS = {
  wedding: 'tabs.wedding',
  couple: 'space.title',
  community: 'common.community',
  chat: 'tabs.chats',
  dating: 'dating.title',
  marketplace: 'marketplace.title',
  moderation: 'moderation.title',
} as const satisfies Record<NotificationSection, MessageKey>;
const SECTION_ITEMS = (Object.keys(NOTIFICATION_SECTIONS) as NotificationSection[]).map(id => ({
  id,
}));

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useOwnDocuments();
  const disabledKinds = useCurrentUser().settings.disabledNotificationKinds;

  function renderSwitch(kind: NotificationKind): ReactElement {
    return (
      <SwitchRow
        key={kind}
        title={t(`notificationKind.${kind}`)}
        value={!disabledKinds.includes(kind)}
        onChange={() => updateSettings({ disabledNotificationKinds: xor(disabledKinds, [kind]) })}
      />
    );
  }

  return (
    <Screen title={t('notifications.title')}>
      <ItemList
        items={SECTION_ITEMS}
        visibleRowCount={2}
        header={<AppText color="secondary">{t('notifications.settingsHint')}</AppText>}
        empty={null}
        renderItem={({ id }) => (
          <Section title={t(SECTION_TITLE_KEYS[id])}>
            {NOTIFICATION_SECTIONS[id].map(renderSwitch)}
          </Section>
        )}
        hasGaps
      />
    </Screen>
  );
}
