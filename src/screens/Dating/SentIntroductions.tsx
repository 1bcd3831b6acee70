import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ListRow } from '../../components/ListRow';
import { LoadableList } from '../../components/LoadableList';
import { tones } from '../../constants/theme';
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
            subtitle={
              <>
                <AppText variant="label" color={tones[STATE_TONES[state]].text}>
                  {t(`dating.${state}`)}
                </AppText>
                {` · ${formatTimeAgo(createdAt)}`}
              </>
            }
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
