import { useRef, useState, type ReactElement } from 'react';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import type { TextSheet } from '../../../domain/planning/spreadsheet';
import { canEdit } from '../../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../../features/project/createProjectScreen';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportSource } from './ImportSource';
import type { StartedImport } from './useImportPreview';

export const ImportGuestsScreen = createProjectScreen(ImportGuests, 'planning', canEdit);

/** Three steps: choose a file or paste text, review the rows, and wait for the server. */
function ImportGuests({ project }: ProjectScreenProps<'ImportGuests'>): ReactElement {
  const [pastedText, setPastedText] = useState('');
  const [sheets, setSheets] = useState<TextSheet[] | null>(null);
  const [startedImport, setStartedImport] = useState<StartedImport | null>(null);
  const isSavingRef = useRef(false);

  if (startedImport) {
    return <ImportProgress projectId={project.id} {...startedImport} />;
  }
  return (
    <>
      {sheets ? (
        <ImportPreview
          projectId={project.id}
          sheets={sheets}
          onStart={setStartedImport}
          onCancel={() => setSheets(null)}
        />
      ) : (
        <ImportSource pastedText={pastedText} onChangeText={setPastedText} onRead={setSheets} />
      )}
      <DiscardGuard hasChanges={pastedText !== '' || sheets !== null} isSavingRef={isSavingRef} />
    </>
  );
}
