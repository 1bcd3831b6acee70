import { xor } from 'es-toolkit';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '../../domain/account/user';
import { matchesUser } from '../../domain/community/profile';
import type { Loadable } from '../../types/Loadable';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { CheckRow } from '../CheckRow';
import { LoadableList } from '../LoadableList';
import { Notice } from '../Notice';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import type { FieldFrameProps } from './FieldFrame';
import { PickerBox } from './PickerBox';
import type { FieldBinding } from './useZodForm';

type PeopleFieldProps = FieldFrameProps & {
  people: Loadable<UserSummary[]>;
  maxCount: number;
  emptyMessage: string;
};

/** Picks several of `people`. The field's value is their ids. */
export function FormPeopleField<Values extends FieldValues, Output>({
  control,
  name,
  people,
  maxCount,
  emptyMessage,
  ...frameProps
}: FieldBinding<Values, Output> & PeopleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const selectedIds: string[] = field.value;
  const selectedNames = people.data
    ?.filter(({ id }) => selectedIds.includes(id))
    .map(({ displayName }) => displayName);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <PickerBox
        {...frameProps}
        error={fieldState.error?.message}
        valueText={selectedNames?.join(', ') || undefined}
        icon={UserPlus}
        onOpen={() => setIsOpen(true)}
      />
      <Sheet
        title={frameProps.label}
        hasList
        isVisible={isOpen}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <LoadableList
          loadable={{
            ...people,
            data: people.data?.filter(person => matchesUser(person, query)),
          }}
          header={<SearchField label={t('common.search')} value={query} onChange={setQuery} />}
          empty={<Notice tone="neutral" message={emptyMessage} />}
          renderItem={({ id, displayName, username, avatarUrl }) => (
            <CheckRow
              leading={<Avatar name={displayName} imageUrl={avatarUrl} />}
              title={displayName}
              subtitle={`@${username}`}
              isChecked={selectedIds.includes(id)}
              disabled={selectedIds.length >= maxCount && !selectedIds.includes(id)}
              onPress={() => field.onChange(xor(selectedIds, [id]))}
            />
          )}
        />
      </Sheet>
    </>
  );
}
