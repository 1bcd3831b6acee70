import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { MenuButton } from '../../components/MenuButton';
import type { ChannelMember } from '../../domain/community/channel';
import { UserRow } from '../../features/people/UserRow';

type MemberRowProps = { member: ChannelMember; actions: SheetAction[] };

/** A group's member or a Page's admin. */
export function MemberRow({ member, actions }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, displayName, username, adminRole } = member;
  return (
    <UserRow
      user={member}
      subtitle={compact([adminRole && t(`channel.${adminRole}`), `@${username}`]).join(' · ')}
      actions={
        actions.length > 0 && (
          <MenuButton
            key={id}
            title={displayName}
            label={t('safety.options', { title: displayName })}
            actions={actions}
          />
        )
      }
    />
  );
}

export function createRemoveAdminAction(
  t: TFunction,
  admin: ChannelMember,
  onPress: () => unknown,
): SheetAction {
  const label = t('channel.removeAdmin');
  return {
    label,
    icon: ShieldOff,
    isDestructive: true,
    confirmation: {
      title: t('channel.removeAdminTitle', { name: admin.displayName }),
      message: t('channel.removeAdminMessage'),
      confirmLabel: label,
    },
    onPress,
  };
}
