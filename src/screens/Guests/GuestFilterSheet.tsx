import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/form/SelectField';
import { Sheet } from '../../components/Sheet';
import { useMountedSheet } from '../../components/useMountedSheet';
import { GUEST_STATUSES, listGroups } from '../../domain/planning/guestList';
import { getSideOptions } from '../../i18n/planning/labels';
import type { GuestListView } from './useGuestListView';

type GuestFilterSheetProps = { view: GuestListView; onDismiss(): void };

export function GuestFilterSheet({
  view: { allGuests, visibleGuests, filter, updateFilter },
  onDismiss,
}: GuestFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sheetProps } = useMountedSheet(onDismiss);
  const allOption = { value: null, label: t('common.all') };
  const statusOptions = GUEST_STATUSES.map(value => ({ value, label: t(`guestStatus.${value}`) }));
  const groupOptions = [
    ...listGroups(allGuests).map(group => ({ value: group, label: group })),
    { value: '', label: t('guests.noGroup') },
  ];

  return (
    <Sheet
      {...sheetProps}
      title={t('guests.filter')}
      footer={
        <Button
          label={t('guests.showRows', { count: visibleGuests.length })}
          onPress={sheetProps.onClose}
        />
      }
    >
      <SelectField
        variant="chips"
        label={t('guestField.side')}
        options={[allOption, ...getSideOptions(t)]}
        value={filter.side}
        onChange={side => updateFilter({ side })}
      />
      <SelectField
        variant="chips"
        label={t('guests.status')}
        options={[allOption, ...statusOptions]}
        value={filter.status}
        onChange={status => updateFilter({ status })}
      />
      <SelectField
        variant="chips"
        label={t('guestField.group')}
        options={[allOption, ...groupOptions]}
        value={filter.group}
        onChange={group => updateFilter({ group })}
      />
    </Sheet>
  );
}
