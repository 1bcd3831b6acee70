import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadableView } from '../../components/LoadableView';
import { ScrollContent } from '../../components/ScrollContent';
import { useLock } from '../../context/LockContext';
import { useOperationQuery } from '../../store/useOperationQuery';
import { UnlockPrompt } from '../lock/UnlockPrompt';
import { DatingProfileCard } from './DatingProfileCard';

export function MatchmakingTab({
  userId,
  header,
}: {
  userId: string;
  header: ReactNode;
}): ReactElement {
  const { isLocked } = useLock();
  return (
    <ScrollContent>
      {header}
      {isLocked ? <UnlockPrompt /> : <TabContent userId={userId} />}
    </ScrollContent>
  );
}

function TabContent({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LoadableView loadable={useOperationQuery('dating.getCard', { userId })}>
      {card => (
        <>
          {card ? (
            <DatingProfileCard card={card} />
          ) : (
            <EmptyState
              icon={Sparkles}
              title={t('dating.noCardTitle')}
              message={t('dating.noCardMessage')}
            />
          )}
          <Button
            variant="secondary"
            label={t('dating.open')}
            onPress={() => navigation.navigate('Dating')}
          />
        </>
      )}
    </LoadableView>
  );
}
