import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getEntriesSource } from '../../api/coupleSources';
import { FormDateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { LoadableScreen } from '../../components/LoadableScreen';
import {
  entryFieldsSchema,
  entryKindSchema,
  SPACE_LIMITS,
  type EntryKind,
  type SpaceEntry,
} from '../../domain/couple/space';
import { toVietnamDate } from '../../domain/dates';
import { createId } from '../../domain/ids';
import type { MediaView } from '../../domain/media/media';
import { UploadField } from '../../features/media/UploadField';
import { useUploads } from '../../features/media/useUploads';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';
import { useLiveItems } from '../../sync/useLiveItems';
import { createSpaceScreen, type SpaceScreenProps } from './createSpaceScreen';

export const SpaceEntryScreen = createSpaceScreen(EntryEditor);

function EntryEditor({ route, space }: SpaceScreenProps<'SpaceEntry'>): ReactElement {
  const { t } = useTranslation();
  const { kind, entryId } = route.params;
  const entries = useLiveItems(
    entryId ? { ...getEntriesSource(space.id), documentId: entryId } : null,
  );
  const unavailableScreen = <UnavailableScreen title={t('space.title')} />;

  if (!entryId) {
    return entryKindSchema.options.includes(kind) ? <EntryForm kind={kind} /> : unavailableScreen;
  }
  return (
    <LoadableScreen title={t('common.edit')} loadable={entries}>
      {([entry]) => (entry ? <StoredEntryForm entry={entry} /> : unavailableScreen)}
    </LoadableScreen>
  );
}

function StoredEntryForm({ entry }: { entry: SpaceEntry }): ReactElement {
  const { t } = useTranslation();
  // Fixed when the form opens: a new query would unmount the form while it saves.
  const [mediaIds] = useState(entry.media.map(({ id }) => id));
  return (
    <LoadableScreen
      title={t('common.edit')}
      loadable={useOperationQuery('media.getViews', { mediaIds })}
    >
      {views => <EntryForm kind={entry.kind} entry={entry} media={views} />}
    </LoadableScreen>
  );
}

function EntryForm({
  kind,
  entry,
  media,
}: {
  kind: EntryKind;
  entry?: SpaceEntry;
  media?: MediaView[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const [entryId] = useState(entry?.id ?? createId);
  const uploads = useUploads(SPACE_LIMITS.photosPerEntry, media);
  const form = useZodForm(
    entryFieldsSchema,
    entry ?? { title: '', body: '', date: kind === 'memory' ? toVietnamDate(Date.now()) : null },
  );
  const { control } = form;

  async function saveEntry(fields: z.output<typeof entryFieldsSchema>): Promise<void> {
    await callOperation('space.saveEntry', {
      ...fields,
      entryId,
      kind,
      mediaIds: uploads.mediaIds,
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={entry ? t('common.edit') : t(`spaceAdd.${kind}`)}
      form={form}
      isSubmitDisabled={!uploads.isReady}
      hasOtherChanges={uploads.hasChanges}
      onSubmit={saveEntry}
    >
      <FormTextField control={control} name="title" label={t('space.entryTitle')} />
      {kind !== 'idea' && (
        <FormDateField
          control={control}
          name="date"
          label={t('space.entryDate')}
          isOptional={kind === 'plan'}
        />
      )}
      <FormTextField control={control} name="body" label={t('space.entryBody')} multiline />
      <UploadField uploads={uploads} allowsVideo />
    </FormScreen>
  );
}
