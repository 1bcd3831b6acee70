import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import type { UserSummary } from '../../domain/account/user';

type UserRowProps = Partial<ListRowProps> & { user: UserSummary };

/** Opens the user's profile, unless `onPress` is given. */
export function UserRow({ user, ...rowProps }: UserRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={user.displayName}
      subtitle={`@${user.username}`}
      leading={<Avatar name={user.displayName} imageUrl={user.avatarUrl} />}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
      {...rowProps}
    />
  );
}
