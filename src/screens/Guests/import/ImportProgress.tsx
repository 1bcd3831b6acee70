import { StackActions, useNavigation } from '@react-navigation/native';
import { partition, sumBy } from 'es-toolkit';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { showToast } from '../../../components/toasts';
import type { QueuedEdit } from '../../../db/editQueueStorage';
import { SyncBanner } from '../../../features/project/SyncBanner';
import { useAppSelector } from '../../../store/hooks';
import type { StartedImport } from './useImportPreview';

/** Follows the import through the edit queue, and opens the guest list once the server has answered. */
export function ImportProgress({
  projectId,
  editIds,
  guestCount,
}: StartedImport & { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useAppSelector(state => state.editQueue.entries).filter(({ edit }) =>
    editIds.includes(edit.id),
  );
  const [refusedEntries, pendingEntries] = partition(entries, entry => entry.refusal !== null);
  const savedCount = guestCount - countMutations(entries);
  const isFinished = pendingEntries.length === 0;
  const progressText = t('guestImport.progress', { savedCount, totalCount: guestCount });
  const openGuestList = (): void =>
    navigation.dispatch(StackActions.popTo('Guests', { projectId }));

  const reportResult = useEffectEvent(() => {
    if (refusedEntries.length > 0) {
      showToast(t('guestImport.partlyImported', { count: countMutations(refusedEntries) }), {
        tone: 'danger',
      });
    } else {
      showToast(t('guestImport.imported', { count: guestCount }));
    }
    openGuestList();
  });
  useEffect(() => {
    if (isFinished) {
      reportResult();
    }
  }, [isFinished]);

  return (
    <Screen title={t('guestImport.title')}>
      <ScrollContent>
        <SyncBanner />
        <EmptyState icon={CloudUpload} title={progressText} message={t('guestImport.progressHint')}>
          <ProgressBar label={progressText} fraction={savedCount / guestCount} />
          <Button variant="text" label={t('guestImport.viewGuests')} onPress={openGuestList} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

function countMutations(entries: QueuedEdit[]): number {
  return sumBy(entries, ({ edit }) => edit.mutations.length);
}
