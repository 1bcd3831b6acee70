import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useFormContext, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import type { ZodForm } from '../../components/form/useZodForm';
import {
  topicSchema,
  type ChannelFields,
  type GroupView,
  type PageView,
} from '../../domain/community/channel';
import { SinglePhotoField, useSinglePhoto } from '../../features/media/SinglePhotoField';

type ChannelFormProps<Values extends FieldValues, Output> = PropsWithChildren<{
  kind: 'group' | 'page';
  /** Undefined while creating. */
  channel: GroupView | PageView | undefined;
  form: ZodForm<Values, Output>;
  onSave(fields: Output, coverId: string | null): Promise<void>;
  onDelete(): Promise<void>;
}>;

/** The form of a group or a Page. Its children are the fields that only one of them has. */
export function ChannelForm<Values extends FieldValues, Output extends ChannelFields>({
  kind,
  channel,
  form,
  onSave,
  onDelete,
  children,
}: ChannelFormProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const cover = useSinglePhoto(channel?.cover ?? null);
  const isVendor = channel && 'isVendor' in channel && channel.isVendor;
  const deletion = {
    label: t(`${kind}.delete`),
    confirmation: {
      title: t('channel.deleteTitle', { name: channel?.name }),
      message: t(isVendor ? 'page.deleteVendorMessage' : 'channel.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    onDelete,
  };

  return (
    <FormScreen
      title={t(channel ? `${kind}.edit` : `${kind}.create`)}
      form={form}
      submitLabel={t(channel ? 'common.save' : `${kind}.create`)}
      isSubmitDisabled={!cover.isReady}
      hasOtherChanges={cover.isChanged}
      onSubmit={fields => onSave(fields, cover.mediaId)}
      deletion={channel?.adminRole === 'owner' ? deletion : undefined}
    >
      <FormProvider {...form}>
        <SharedFields nameLabel={t(`${kind}.name`)} />
      </FormProvider>
      {children}
      <SinglePhotoField label={t('profile.cover')} addLabel={t('profile.addCover')} photo={cover} />
    </FormScreen>
  );
}

function SharedFields({ nameLabel }: { nameLabel: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ChannelFields>();
  return (
    <>
      <FormTextField control={control} name="name" label={nameLabel} />
      <FormSelectField
        control={control}
        name="topic"
        label={t('channel.topic')}
        options={topicSchema.options.map(value => ({ value, label: t(`topic.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('channel.description')}
        multiline
      />
    </>
  );
}
