import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { getRsvpTotals } from '../../domain/planning/guestList';
import { canEdit } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { useCeremonies, useEntities } from '../../store/projectHooks';
import { CeremonyCard } from './CeremonyCard';

export const CeremoniesScreen = createProjectScreen(Ceremonies);

/** It has no empty state, because the last ceremony cannot be deleted. */
function Ceremonies({
  navigation,
  project,
  member,
}: ProjectScreenProps<'Ceremonies'>): ReactElement {
  const { t } = useTranslation();
  const ceremonies = useCeremonies(project.id);
  const guests = useEntities(project.id, 'guests');
  const isEditable = canEdit(member, 'couple');
  const openEditor = (ceremonyId?: string): void =>
    navigation.navigate('EditCeremony', { projectId: project.id, ceremonyId });

  return (
    <Screen title={t('ceremonies.title')}>
      <ScrollContent hasFloatingButton>
        <SyncBanner />
        {ceremonies.map(ceremony => (
          <CeremonyCard
            key={ceremony.id}
            ceremony={ceremony}
            totals={getRsvpTotals(guests, [ceremony])}
            onPress={isEditable ? () => openEditor(ceremony.id) : undefined}
          />
        ))}
        {isEditable && ceremonies.length === 1 && <Notice message={t('ceremonies.addHint')} />}
      </ScrollContent>
      {isEditable && <FloatingButton label={t('ceremonies.add')} onPress={() => openEditor()} />}
    </Screen>
  );
}
