import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ListRow } from '../../components/ListRow';
import { LoadableList } from '../../components/LoadableList';
import { formatTimeAgo } from '../../i18n/formatting';
import { useOperationQuery } from '../../store/useOperationQuery';

const STATE_TONES = { waiting: 'pending', matched: 'success', expired: 'neutral' } as const;

export function SentIntroductions({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <LoadableList
        loadable={useOperationQuery('introduction.listSent', {})}
        header={header}
        empty={
          <EmptyState
            icon={HeartHandshake}
            title={t('dating.sentEmptyTitle')}
            message={t('dating.sentEmptyMessage')}
          />
        }
        renderItem={({ personNames, state, createdAt }) => (
          <ListRow
            leading={<Avatar icon={HeartHandshake} />}
            title={personNames.join(' & ')}
            subtitle={formatTimeAgo(createdAt)}
            trailing={<Badge tone={STATE_TONES[state]} label={t(`dating.${state}`)} />}
          />
        )}
      />
      <FloatingButton
        label={t('dating.introduce')}
        onPress={() => navigation.navigate('NewIntroduction')}
      />
    </>
  );
}
