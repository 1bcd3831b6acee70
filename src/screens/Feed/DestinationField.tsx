import { isEqual, union } from 'es-toolkit';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { Notice } from '../../components/Notice';
import { audienceSchema } from '../../domain/account/user';
import type { Destination } from '../../domain/community/post';
import { useOperationQuery } from '../../store/useOperationQuery';
import type { Option } from '../../types/Option';

/** `none` only names the group or Page, `audiences` leaves out groups, and `all` includes them. */
export type DestinationChoices = 'none' | 'audiences' | 'all';

type DestinationFieldProps = {
  choices: DestinationChoices;
  value: Destination;
  onChange(destination: Destination): void;
};

export function DestinationField({
  choices,
  value,
  onChange,
}: DestinationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: groups = [] } = useOperationQuery('group.listMine', choices === 'all' ? {} : null);
  if (choices === 'none') {
    return <ChannelNotice {...value} />;
  }

  const audienceOptions = audienceSchema.options.map((audience): Option<Destination> => ({
    value: { audience, groupId: null, pageId: null },
    label: t(`audience.${audience}`),
    description: t(`composer.${audience}Help`),
  }));
  const groupOptions = groups.map((group): Option<Destination> => ({
    value: { audience: 'group', groupId: group.id, pageId: null },
    label: group.name,
    description: t(`group.${group.privacy}`),
  }));
  const options = [...audienceOptions, ...groupOptions];
  // A draft can name a group that has not loaded, for example offline.
  const selectedOption = options.find(option => isEqual(option.value, value)) ?? {
    value,
    label: t('audience.group'),
  };

  return (
    <SelectField
      label={t('composer.audience')}
      options={union(options, [selectedOption])}
      value={selectedOption.value}
      onChange={onChange}
    />
  );
}

function ChannelNotice({ groupId, pageId }: Destination): ReactElement {
  const { t } = useTranslation();
  const { data: group } = useOperationQuery('group.get', groupId ? { groupId } : null);
  const { data: page } = useOperationQuery('page.get', pageId ? { pageId } : null);
  return pageId ? (
    <Notice icon={Store} message={t('composer.asPage', { name: page?.name ?? t('page.title') })} />
  ) : (
    <Notice
      icon={UsersRound}
      title={group && t(`group.${group.privacy}`)}
      message={t('composer.inGroup', { name: group?.name ?? '' })}
    />
  );
}
