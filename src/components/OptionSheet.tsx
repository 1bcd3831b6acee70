import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesName } from '../domain/names';
import type { Option } from '../types/Option';
import { CheckRow } from './CheckRow';
import { Column } from './Layout';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

type OptionSheetProps<Value> = {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  isVisible: boolean;
  onClose(): void;
};

const MIN_SEARCHABLE_OPTIONS = 12;

/** Picks one of up to a few dozen options. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  isVisible,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} onHidden={() => setQuery('')}>
      {options.length >= MIN_SEARCHABLE_OPTIONS && (
        <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      )}
      <Column gap="none" role="radiogroup">
        {options
          .filter(option => matchesName(option.label, query))
          .map(option => (
            <CheckRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              subtitle={option.description}
              isChecked={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
      </Column>
    </Sheet>
  );
}
