import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { useCurrentUser } from '../../context/SessionContext';
import type { Profile } from '../../domain/community/profile';
import { toVietnamDate } from '../../domain/dates';
import { formatDate } from '../../i18n/formatting';

type AboutTabProps = {
  details: NonNullable<Profile['details']>;
  isSelf: boolean;
  header: ReactNode;
};

export function AboutTab({ details, isSelf, header }: AboutTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profileAudience } = useCurrentUser();
  const { bio, friendCount, mutualFriendCount, joinedAt } = details;

  return (
    <ScrollContent>
      <Column>{header}</Column>
      {bio !== '' && <AppText selectable>{bio}</AppText>}
      <Column gap="none">
        <ListRow
          icon={UsersRound}
          title={t('profile.friendCount', { count: friendCount })}
          subtitle={
            mutualFriendCount > 0 && t('profile.mutualFriendCount', { count: mutualFriendCount })
          }
          onPress={isSelf ? () => navigation.navigate('Friends') : undefined}
        />
        <ListRow
          icon={CalendarDays}
          title={t('profile.joined', { date: formatDate(toVietnamDate(joinedAt)) })}
        />
        {isSelf && (
          <ListRow
            icon={Eye}
            title={t('profile.audience')}
            subtitle={t(`audience.${profileAudience}`)}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
      </Column>
    </ScrollContent>
  );
}

/** Stands in for a tab when the viewer is outside the profile's audience. */
export function RestrictedTab({ name, header }: { name: string; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Column>{header}</Column>
      <EmptyState
        icon={Lock}
        title={t('profile.restrictedTitle')}
        message={t('profile.restrictedMessage', { name })}
      />
    </ScrollContent>
  );
}
