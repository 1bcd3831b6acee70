import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';
import type { ErrorDetails } from '../domain/errors';
import { translateError } from '../i18n';
import type { Loadable } from '../types/Loadable';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type LoadableViewProps<Data> = { loadable: Loadable<Data>; children(data: Data): ReactNode };

/** Renders its data, or else the error with a retry button, or else a spinner. */
export function LoadableView<Data>({
  loadable: { data, error, refetch },
  children,
}: LoadableViewProps<Data>): ReactNode {
  if (data !== undefined) {
    return children(data);
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.brand}
      style={styles.spinner}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: ErrorDetails;
  onRetry?(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  if (error.code === 'notFound' || error.code === 'forbidden') {
    return (
      <EmptyState
        icon={SearchX}
        title={t(error.code === 'forbidden' ? 'common.notAllowed' : 'common.notAvailable')}
        message={translateError(error)}
      />
    );
  }
  return (
    <EmptyState icon={CloudOff} title={t('common.loadFailed')} message={translateError(error)}>
      {onRetry && <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
