import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { LoadableView } from '../../components/LoadableView';
import { ScrollContent } from '../../components/ScrollContent';
import { useLock } from '../../context/LockContext';
import { useSession } from '../../context/SessionContext';
import { useOperationQuery } from '../../store/useOperationQuery';
import { UnlockPrompt } from '../lock/UnlockPrompt';
import { DatingProfileCard } from './DatingProfileCard';
import { SafetyWarning } from './SafetyWarning';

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
      <Column>{header}</Column>
      {isLocked ? <UnlockPrompt /> : <TabContent userId={userId} />}
    </ScrollContent>
  );
}

function TabContent({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnProfile = useSession().userId === userId;
  const openButton = (
    <Button
      variant="secondary"
      label={t('dating.open')}
      onPress={() => navigation.navigate('Dating')}
    />
  );

  return (
    <LoadableView loadable={useOperationQuery('dating.getCard', { userId })}>
      {card =>
        card ? (
          <>
            <DatingProfileCard card={card} />
            {!isOwnProfile && <SafetyWarning />}
            {openButton}
          </>
        ) : (
          <EmptyState
            icon={Sparkles}
            title={t(isOwnProfile ? 'dating.offTitle' : 'dating.noCardTitle')}
            message={t(isOwnProfile ? 'dating.noOwnCardMessage' : 'dating.noCardMessage')}
          >
            {isOwnProfile && openButton}
          </EmptyState>
        )
      }
    </LoadableView>
  );
}
