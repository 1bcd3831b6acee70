import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../components/Chip';
import { Segments } from '../../components/Segments';
import type { Ceremony } from '../../domain/project/collections';
import { formatShortDate } from '../../i18n/formatting';

/** The value of the option that stands for every ceremony. No id is empty. */
export const ALL_CEREMONIES = '';

const MAX_SEGMENT_COUNT = 3;

type CeremonyPickerProps = {
  ceremonies: readonly Ceremony[];
  value: string;
  onChange(ceremonyId: string): void;
  offersAll?: boolean;
};

/** Renders nothing when there is only one ceremony. */
export function CeremonyPicker({
  ceremonies,
  value,
  onChange,
  offersAll,
}: CeremonyPickerProps): ReactElement | null {
  const { t } = useTranslation();
  if (ceremonies.length < 2) {
    return null;
  }
  const optionCount = ceremonies.length + (offersAll ? 1 : 0);
  // A full bar has no room for a title and a date on one line.
  const separator = optionCount === MAX_SEGMENT_COUNT ? '\n' : ' · ';
  const options = [
    ...(offersAll ? [{ value: ALL_CEREMONIES, label: t('common.all') }] : []),
    ...ceremonies.map(({ id, title, date }) => ({
      value: id,
      label: `${title}${separator}${formatShortDate(date)}`,
    })),
  ];
  return optionCount <= MAX_SEGMENT_COUNT ? (
    <Segments options={options} value={value} onChange={onChange} />
  ) : (
    <ChipBar>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipBar>
  );
}
