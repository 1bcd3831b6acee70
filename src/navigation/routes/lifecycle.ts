import { DeleteAccountScreen } from '../../screens/Account/DeleteAccountScreen';
import type { RouteTable } from '../routeTable';

export type LifecycleParams = { DeleteAccount: undefined };

export const lifecycleRoutes: RouteTable<LifecycleParams> = {
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen },
};
