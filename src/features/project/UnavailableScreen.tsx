import type { ReactElement } from 'react';
import { ErrorState } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';

type UnavailableScreenProps = { title: string; code?: 'notFound' | 'forbidden' };

/** Replaces a screen whose entity was deleted, or that the member's role does not allow. */
export function UnavailableScreen({
  title,
  code = 'notFound',
}: UnavailableScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <ErrorState error={{ code, params: {} }} />
    </Screen>
  );
}
