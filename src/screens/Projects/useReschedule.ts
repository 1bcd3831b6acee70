import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mutation } from '../../domain/edits/edit';
import { buildUpdate } from '../../domain/edits/mutations';
import { buildTaskReschedule } from '../../domain/planning/checklist';
import { useCeremonies, useEntities } from '../../store/projectHooks';
import { useToday } from '../../utils/useToday';

export type RescheduleOffer = {
  id: string;
  title: string;
  mutations: Mutation[];
  isAccepted: boolean;
  toggleAccepted(): void;
};

/** What can move along with the wedding date: the open tasks, and each ceremony on the old date. */
export function useReschedule(
  projectId: string,
  oldDate: string,
  newDate: string,
): RescheduleOffer[] {
  const { t } = useTranslation();
  const today = useToday();
  const tasks = useEntities(projectId, 'tasks');
  const ceremonies = useCeremonies(projectId);
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  if (newDate === oldDate) {
    return [];
  }

  const taskMutations = buildTaskReschedule(tasks, { oldDate, newDate, today });
  const offers = [
    {
      id: 'tasks',
      title: t('project.moveTasks', { count: taskMutations.length }),
      mutations: taskMutations,
    },
    ...ceremonies
      .filter(ceremony => ceremony.date === oldDate)
      .map(ceremony => ({
        id: ceremony.id,
        title: t('project.moveCeremony', { title: ceremony.title }),
        mutations: [buildUpdate('ceremonies', ceremony, { date: newDate })],
      })),
  ];
  return offers
    .filter(offer => offer.mutations.length > 0)
    .map(offer => ({
      ...offer,
      isAccepted: !declinedIds.includes(offer.id),
      toggleAccepted: () => setDeclinedIds(xor(declinedIds, [offer.id])),
    }));
}
