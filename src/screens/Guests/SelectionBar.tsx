import { union } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MailCheck from 'lucide-react-native/icons/mail-check';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { showToast } from '../../components/toasts';
import type { Mutation } from '../../domain/edits/edit';
import { buildDelete, buildUpdate } from '../../domain/edits/mutations';
import {
  BULK_ACTIONS,
  buildBulkUpdate,
  type BulkAction,
} from '../../domain/planning/guestMutations';
import { useSaveEach } from '../../store/projectHooks';
import { BulkEditSheet } from './BulkEditSheet';
import type { GuestListView } from './useGuestListView';

const ACTION_ICONS = {
  reply: PhoneIncoming,
  invite: CalendarPlus,
  uninvite: CalendarMinus,
  side: ArrowLeftRight,
  group: Tag,
};

type SelectionBarProps = {
  projectId: string;
  view: GuestListView;
  selectedIds: string[];
  /** Null ends selection mode. */
  onChange(selectedIds: string[] | null): void;
};

export function SelectionBar({
  projectId,
  view,
  selectedIds,
  onChange,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const saveEach = useSaveEach(projectId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openAction, setOpenAction] = useState<BulkAction | null>(null);
  const selectedIdSet = new Set(selectedIds);
  const guests = view.allGuests.filter(({ id }) => selectedIdSet.has(id));
  const visibleIds = view.visibleGuests.map(({ id }) => id);
  const isAllSelected = visibleIds.every(id => selectedIdSet.has(id));

  async function saveAndFinish(
    mutations: Mutation[],
    outcome: 'updated' | 'deleted' = 'updated',
  ): Promise<void> {
    await saveEach(mutations);
    showToast(t(`guestSelection.${outcome}`, { count: mutations.length }));
    onChange(null);
  }

  const actions: SheetAction[] = [
    ...BULK_ACTIONS.map(action => ({
      label: t(`guestSelection.${action}`),
      icon: ACTION_ICONS[action],
      onPress: () => setOpenAction(action),
    })),
    {
      label: t('guestSelection.markSent'),
      icon: MailCheck,
      onPress: () =>
        saveAndFinish(
          guests.map(guest =>
            buildUpdate('guests', guest, {
              invitationSentAt: guest.invitationSentAt ?? Date.now(),
            }),
          ),
        ),
    },
    {
      label: t('guests.delete'),
      icon: Trash,
      isDestructive: true,
      confirmation: {
        title: t('guestSelection.deleteTitle', { count: guests.length }),
        message: t('guests.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
      onPress: () =>
        saveAndFinish(
          guests.map(({ id }) => buildDelete('guests', id)),
          'deleted',
        ),
    },
  ];
  return (
    <Row>
      <Button
        variant="neutral"
        isFlexible
        label={t(isAllSelected ? 'guestSelection.selectNone' : 'guestSelection.selectAll')}
        onPress={() => onChange(isAllSelected ? [] : union(selectedIds, visibleIds))}
      />
      <Button
        isFlexible
        label={t('guestSelection.actions')}
        isDisabled={guests.length === 0}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title={t('guests.rowCount', { count: guests.length })}
        actions={actions}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
      {openAction && (
        <BulkEditSheet
          projectId={projectId}
          action={openAction}
          initialCeremonyId={view.visibleCeremonies[0]?.id ?? ''}
          onApply={values => saveAndFinish(buildBulkUpdate(guests, openAction, values))}
          onDismiss={() => setOpenAction(null)}
        />
      )}
    </Row>
  );
}
