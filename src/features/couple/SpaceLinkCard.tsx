import { useNavigation } from '@react-navigation/native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCard } from '../../components/IconCard';

/** Shows nothing of the space itself, because it is outside the lock. */
export function SpaceLinkCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconCard
      icon={BookHeart}
      title={t('space.title')}
      subtitle={t('space.teaser')}
      onPress={() => navigation.navigate('Space')}
    />
  );
}
