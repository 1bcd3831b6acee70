import type { PropsWithChildren, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import type { ZodForm } from '../../components/form/useZodForm';
import type { CollectionName } from '../../domain/project/collections';
import { UnavailableScreen } from './UnavailableScreen';
import type { EntityEditor } from './useEntityEditor';

type EntityFormScreenProps<Values extends FieldValues, Output> = PropsWithChildren<{
  editor: Omit<EntityEditor<CollectionName>, 'saveFields'>;
  form: ZodForm<Values, Output>;
  onSubmit(output: Output): unknown;
  texts: { add: string; edit: string; delete: string; deleteMessage?: string };
}>;

/** The form that creates, edits and deletes one entity of a project. */
export function EntityFormScreen<Values extends FieldValues, Output>({
  editor,
  texts,
  ...formProps
}: EntityFormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const title = editor.original || editor.isMissing ? texts.edit : texts.add;
  if (editor.isMissing || !editor.isAllowed) {
    return <UnavailableScreen title={title} code={editor.isMissing ? 'notFound' : 'forbidden'} />;
  }
  const deletion = {
    label: texts.delete,
    confirmation: {
      title: t('fields.deleteTitle', { name: editor.label }),
      message: texts.deleteMessage ?? t('fields.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    onDelete: editor.deleteEntity,
  };
  return <FormScreen {...formProps} title={title} deletion={editor.original && deletion} />;
}
