import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { colors, gradients, radii, spacing } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import type { Profile } from '../../domain/community/profile';
import { MessageButton } from '../../features/chat/MessageButton';
import { FriendshipButton } from '../../features/people/FriendshipButton';

const AVATAR_SIZE = 88;

export function ProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { CachedImage, Gradient } = useDevice();
  const { displayName, details, friendship } = profile;

  return (
    <Column>
      <Column gap="none">
        <View style={styles.cover}>
          <Gradient colors={gradients.cover} style={StyleSheet.absoluteFill} />
          {details?.cover && <CachedImage uri={details.cover.url} />}
        </View>
        <View style={styles.avatar}>
          <Avatar name={displayName} imageUrl={profile.avatarUrl} size={AVATAR_SIZE} />
        </View>
        <AppText role="heading" variant="figure" isCentered>
          {displayName}
        </AppText>
        <AppText variant="small" color="secondary" isCentered>
          @{profile.username}
        </AppText>
      </Column>
      {details?.bio ? (
        <AppText variant="small" isCentered numberOfLines={2}>
          {details.bio}
        </AppText>
      ) : null}
      {friendship === 'received' && (
        <Notice message={t('friends.requestNotice', { name: displayName })} />
      )}
      <Row>
        {friendship === 'self' && (
          <Button
            variant="secondary"
            isCompact
            isFlexible
            icon={Pencil}
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
        {friendship === 'friend' && <MessageButton userId={profile.id} />}
        <FriendshipButton person={profile} isFlexible />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.4, borderRadius: radii.xl, overflow: 'hidden' },
  avatar: {
    alignSelf: 'center',
    marginTop: -AVATAR_SIZE / 2,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
