import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedEditsByEntityId } from '../../store/projectSelectors';

/** Wraps a row's subtitle text, and prefixes it while the entity has a pending or refused edit. */
export function SyncMark({
  entityId,
  children,
}: PropsWithChildren<{ entityId: string }>): ReactNode {
  const entry = useAppSelector(state => selectQueuedEditsByEntityId(state).get(entityId));
  if (!entry) {
    return children;
  }
  return (
    <>
      <SyncLabel isRefused={Boolean(entry.refusal)} />
      {children ? ' · ' : null}
      {children}
    </>
  );
}

function SyncLabel({ isRefused }: { isRefused: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="label" color={isRefused ? 'danger' : 'pending'}>
      {t(isRefused ? 'sync.refused' : 'sync.pending')}
    </AppText>
  );
}
