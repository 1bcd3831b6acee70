import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { SearchField } from '../../components/SearchField';
import { topicSchema } from '../../domain/community/channel';
import type { Option } from '../../types/Option';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { GroupList, PageList, type ChannelListProps, type ChannelScope } from './ChannelLists';

export function GroupDirectory({ header }: { header: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <ChannelDirectory
      kind="group"
      List={GroupList}
      header={header}
      onCreate={() => navigation.navigate('NewGroup')}
    />
  );
}

export function PageDirectory({ header }: { header: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <ChannelDirectory
      kind="page"
      List={PageList}
      header={header}
      onCreate={() => navigation.navigate('NewPage')}
    />
  );
}

type ChannelDirectoryProps = {
  kind: 'group' | 'page';
  List: ComponentType<ChannelListProps>;
  header: ReactNode;
  onCreate(): void;
};

function ChannelDirectory({ kind, List, header, onCreate }: ChannelDirectoryProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<ChannelScope>('all');
  const debouncedQuery = useDebouncedValue(query.trim());
  const scopes: Option<ChannelScope>[] = [
    { value: 'all', label: t('common.all') },
    { value: 'mine', label: t('channel.mine') },
    ...topicSchema.options.map(value => ({ value, label: t(`topic.${value}`) })),
  ];

  return (
    <>
      <List
        query={debouncedQuery}
        scope={scope}
        header={
          <>
            {header}
            <SearchField label={t(`${kind}.search`)} value={query} onChange={setQuery} />
            <ChipBar>
              {scopes.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  isSelected={value === scope}
                  onPress={() => setScope(value)}
                />
              ))}
            </ChipBar>
          </>
        }
      />
      <FloatingButton label={t(`${kind}.create`)} onPress={onCreate} />
    </>
  );
}
