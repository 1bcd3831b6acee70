import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ItemList } from '../../components/ItemList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { canEdit } from '../../domain/project/permissions';
import { useCurrentCeremony } from '../../features/desk/useCurrentCeremony';
import { CeremonyPicker } from '../../features/guests/CeremonyPicker';
import { PartyRow } from '../../features/guests/PartyRow';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { describeGiftValue } from '../../i18n/desk/labels';
import { describeGuestContact } from '../../i18n/planning/labels';
import { useCeremonies } from '../../store/projectHooks';
import { NewGiftForm } from './NewGiftForm';
import { useGiftEntry } from './useGiftEntry';

export const RecordGiftsScreen = createProjectScreen(RecordGifts, 'money', canEdit);

/** Alternates between finding a giver and entering their gift, with the keyboard in use throughout. */
function RecordGifts({
  navigation,
  project: { id: projectId },
}: ProjectScreenProps<'RecordGifts'>): ReactElement {
  const { t } = useTranslation();
  const ceremonies = useCeremonies(projectId);
  const { ceremonyId, setCeremonyId } = useCurrentCeremony(ceremonies);
  const entry = useGiftEntry(projectId);
  const { giver, lastGift, typedName } = entry;

  if (giver) {
    return (
      <NewGiftForm projectId={projectId} ceremonyId={ceremonyId} giver={giver} entry={entry} />
    );
  }

  const header = (
    <>
      <SearchField
        autoFocus
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        label={t('gifts.searchGiver')}
        value={entry.query}
        onChange={entry.setQuery}
        onSubmitEditing={entry.pickOnlyMatch}
      />
      {typedName === '' && (
        <>
          {lastGift && (
            <Notice
              tone="success"
              icon={CircleCheck}
              title={t('gifts.recorded', { name: lastGift.giverName })}
              message={describeGiftValue(lastGift, t)}
              action={{
                label: t('common.edit'),
                onPress: () => navigation.navigate('EditGift', { projectId, giftId: lastGift.id }),
              }}
            />
          )}
          <CeremonyPicker ceremonies={ceremonies} value={ceremonyId} onChange={setCeremonyId} />
          <SyncBanner />
          <AppText variant="small" color="secondary">
            {t('gifts.searchGiverHint')}
          </AppText>
        </>
      )}
    </>
  );
  const typedNameRow = (
    <ListRow
      title={t('gifts.useTypedName', { name: typedName })}
      subtitle={t('gifts.notOnList')}
      leading={<Avatar icon={Plus} />}
      onPress={entry.pickTypedName}
    />
  );
  return (
    <Screen title={t('gifts.record')}>
      <ItemList
        items={entry.matches}
        header={header}
        empty={null}
        ListFooterComponent={typedName === '' ? null : typedNameRow}
        renderItem={guest => (
          <PartyRow
            guest={guest}
            detail={describeGuestContact(guest, t)}
            trailing={
              entry.listGuestGifts(guest).length > 0 ? (
                <Badge tone="success" label={t('gifts.recordedBadge')} />
              ) : undefined
            }
            onPress={() => entry.pickGuest(guest)}
          />
        )}
      />
    </Screen>
  );
}
