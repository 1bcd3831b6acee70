import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { canEdit } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { ItemsTab } from './ItemsTab';
import { PaymentsTab } from './PaymentsTab';
import { VendorsTab } from './VendorsTab';

const TABS = { items: ItemsTab, payments: PaymentsTab, vendors: VendorsTab };
const TAB_NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

export const BudgetScreen = createProjectScreen(Budget, 'money');

function Budget({ route, project, member }: ProjectScreenProps<'Budget'>): ReactElement {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState(
    TAB_NAMES.find(name => name === route.params.tab) ?? 'items',
  );
  const Tab = TABS[tabName];

  const header = (
    <>
      <SyncBanner />
      <Segments
        options={TAB_NAMES.map(value => ({ value, label: t(`budget.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
    </>
  );
  return (
    <Screen title={t('budget.title')}>
      <Tab projectId={project.id} header={header} isEditable={canEdit(member, 'money')} />
    </Screen>
  );
}
