import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedEditsByEntityId } from '../../store/projectSelectors';

/** Wraps a row's subtitle text, and prefixes it while the entity has a pending or refused edit. */
export function SyncMark({
  entityId,
  children,
}: PropsWithChildren<{ entityId: string }>): ReactNode {
  const { t } = useTranslation();
  const entry = useAppSelector(state => selectQueuedEditsByEntityId(state).get(entityId));
  if (!entry) {
    return children;
  }
  return (
    <>
      <AppText variant="label" color={entry.refusal ? 'danger' : 'pending'}>
        {t(entry.refusal ? 'sync.refused' : 'sync.pending')}
      </AppText>
      {children ? ' · ' : null}
      {children}
    </>
  );
}
