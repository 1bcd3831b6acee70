import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

type NoteRowProps = Omit<ListRowProps, 'onPress'> & { note: string };
type EntityRowProps = NoteRowProps & { isEditable: boolean; onEdit(): void };

/** Opens the editor. A member who cannot edit gets the whole `note`, which a subtitle can truncate. */
export function EntityRow({ note, isEditable, onEdit, ...rowProps }: EntityRowProps): ReactElement {
  return isEditable ? (
    <ListRow {...rowProps} onPress={onEdit} />
  ) : (
    <NoteRow {...rowProps} note={note} />
  );
}

function NoteRow({ note, ...rowProps }: NoteRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={note === '' ? undefined : () => setIsOpen(true)} />
      <Sheet title={rowProps.title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <AppText selectable>{note}</AppText>
      </Sheet>
    </>
  );
}
