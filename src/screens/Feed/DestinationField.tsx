import { uniqBy } from 'es-toolkit';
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

  const audienceOptions = audienceSchema.options.map(audience => ({
    ...toOption({ audience, groupId: null, pageId: null }, t(`audience.${audience}`)),
    description: t(`composer.${audience}Help`),
  }));
  const groupOptions = groups.map(group => ({
    ...toOption({ audience: 'group', groupId: group.id, pageId: null }, group.name),
    description: t(`group.${group.privacy}`),
  }));
  // A draft can name a group that has not loaded, for example offline.
  const selectedOption = toOption(value, t('audience.group'));
  const options = uniqBy(
    [...audienceOptions, ...groupOptions, selectedOption],
    option => option.value,
  );

  return (
    <SelectField
      label={t('composer.audience')}
      options={options}
      value={selectedOption.value}
      onChange={key => onChange(options.find(option => option.value === key)?.destination ?? value)}
    />
  );
}

function toOption(
  destination: Destination,
  label: string,
): Option<string> & { destination: Destination } {
  return { value: `${destination.audience}/${destination.groupId}`, label, destination };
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
