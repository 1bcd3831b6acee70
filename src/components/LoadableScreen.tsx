import type { ReactElement } from 'react';
import type { Loadable } from '../types/Loadable';
import { LoadableView } from './LoadableView';
import { Screen } from './Screen';

type LoadableScreenProps<Data> = {
  title: string;
  loadable: Loadable<Data>;
  children(data: Data): ReactElement;
};

/** Shows the loading or error state under `title`, until `children` can render the whole screen. */
export function LoadableScreen<Data>({
  title,
  loadable,
  children,
}: LoadableScreenProps<Data>): ReactElement {
  if (loadable.data !== undefined) {
    return children(loadable.data);
  }
  return (
    <Screen title={title}>
      <LoadableView loadable={loadable}>{children}</LoadableView>
    </Screen>
  );
}
