import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { entryKindSchema } from '../../domain/couple/space';
import { AlbumList } from '../../features/albums/AlbumList';
import { createSpaceScreen, type SpaceScreenProps } from './createSpaceScreen';
import { EntryList } from './EntryList';
import { SpaceHero } from './SpaceHero';
import { useExportSpace } from './useExportSpace';

const TABS = [...entryKindSchema.options, 'albums'] as const;

export const SpaceScreen = createSpaceScreen(SpaceContent);

function SpaceContent({ navigation, space }: SpaceScreenProps<'Space'>): ReactElement {
  const { t } = useTranslation();
  const exportSpace = useExportSpace();
  const [tab, setTab] = useState<(typeof TABS)[number]>('memory');

  const menuActions = [
    { label: t('space.export'), icon: Download, onPress: exportSpace },
    {
      label: t('space.leave'),
      icon: LogOut,
      isDestructive: true,
      onPress: () => navigation.navigate('LeaveSpace'),
    },
  ];
  const header = (
    <>
      <SpaceHero space={space} />
      <Segments
        options={TABS.map(value => ({ value, label: t(`spaceTab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  return (
    <Screen
      title={t('space.title')}
      actions={<MenuButton variant="outlined" title={t('space.title')} actions={menuActions} />}
    >
      {tab === 'albums' ? (
        <AlbumList ownerType="couple" ownerId={space.id} header={header} />
      ) : (
        <EntryList space={space} kind={tab} header={header} />
      )}
    </Screen>
  );
}
