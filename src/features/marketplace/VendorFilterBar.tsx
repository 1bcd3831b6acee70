import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { topicSchema } from '../../domain/community/channel';
import { priceRangeSchema } from '../../domain/marketplace/servicePackage';
import type { VendorFilter } from '../../domain/marketplace/vendor';
import { PROVINCES } from '../../domain/provinces';
import type { Option } from '../../types/Option';

type VendorFilterBarProps = { filter: VendorFilter; onChange(filter: VendorFilter): void };

export function VendorFilterBar({ filter, onChange }: VendorFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <Chip
        role="checkbox"
        icon={Tag}
        label={t('marketplace.hasOffer')}
        isSelected={filter.hasOffer}
        onPress={() => onChange({ ...filter, hasOffer: !filter.hasOffer })}
      />
      <FilterChip
        title={t('marketplace.service')}
        options={topicSchema.options.map(value => ({ value, label: t(`topic.${value}`) }))}
        value={filter.topic}
        onChange={topic => onChange({ ...filter, topic })}
      />
      <FilterChip
        title={t('marketplace.province')}
        options={PROVINCES.map(value => ({ value, label: value }))}
        value={filter.province}
        onChange={province => onChange({ ...filter, province })}
      />
      <FilterChip
        title={t('marketplace.price')}
        options={priceRangeSchema.options.map(value => ({
          value,
          label: t(`priceRange.${value}`),
        }))}
        value={filter.priceRange}
        onChange={priceRange => onChange({ ...filter, priceRange })}
      />
    </ChipBar>
  );
}

type FilterChipProps<Value> = {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
};

function FilterChip<Value>({
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon={ChevronDown}
        label={options.find(option => option.value === value)?.label ?? title}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        title={title}
        options={[{ value: null, label: t('common.all') }, ...options]}
        value={value}
        onChange={onChange}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
