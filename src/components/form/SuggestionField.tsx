import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { matchesName } from '../../domain/names';
import { Chip, ChipBar } from '../Chip';
import { Column } from '../Layout';
import type { FieldFrameProps } from './FieldFrame';
import { TextField } from './TextField';
import type { FieldBinding } from './useZodForm';

type SuggestionFieldOptions = FieldFrameProps & {
  suggestions: readonly string[];
  placeholder?: string;
  onSelect?(suggestion: string): void;
};

const MAX_VISIBLE_SUGGESTIONS = 12;

/** A text field with chips below it that complete what has been typed. */
export function SuggestionField({
  suggestions,
  onSelect,
  value,
  onChange,
  ...props
}: SuggestionFieldOptions & { value: string; onChange(text: string): void }): ReactElement {
  // Once a suggestion is chosen, the others stay visible as alternatives.
  const query = suggestions.includes(value) ? '' : value;
  const matches = suggestions
    .filter(suggestion => matchesName(suggestion, query))
    .slice(0, MAX_VISIBLE_SUGGESTIONS);

  function selectSuggestion(suggestion: string): void {
    onChange(suggestion);
    onSelect?.(suggestion);
  }

  return (
    <Column gap="none">
      <TextField {...props} value={value} onChangeText={onChange} />
      {matches.length > 0 && (
        <ChipBar>
          {matches.map(suggestion => (
            <Chip
              key={suggestion}
              role="button"
              isSelected={suggestion === value}
              label={suggestion}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ChipBar>
      )}
    </Column>
  );
}

export function FormSuggestionField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & SuggestionFieldOptions): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SuggestionField
      {...props}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
