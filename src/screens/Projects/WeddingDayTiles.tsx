import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import Armchair from 'lucide-react-native/icons/armchair';
import Gift from 'lucide-react-native/icons/gift';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countCeremonyArrivals } from '../../domain/desk/arrivals';
import { getGiftTotals } from '../../domain/desk/ledger';
import { describeGold } from '../../i18n/desk/labels';
import { formatShortVnd } from '../../i18n/formatting';
import { useCeremonies, useEntities } from '../../store/projectHooks';
import { ToolTile, type TileProps } from './ToolTile';

export function DeskTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const arrivals = useEntities(projectId, 'arrivals');
  const arrivedCount = sumBy(useCeremonies(projectId), ({ id }) =>
    countCeremonyArrivals(arrivals, id),
  );
  return (
    <ToolTile
      icon={ScanLine}
      title={t('desk.title')}
      figure={t('common.people', { count: arrivedCount })}
      caption={t(arrivedCount > 0 ? 'desk.tileCaption' : 'desk.tileEmptyCaption')}
      onPress={() => navigation.navigate('Desk', { projectId })}
    />
  );
}

export function GiftsTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amount, giftCount, goldHundredths } = getGiftTotals(useEntities(projectId, 'gifts'));
  return (
    <ToolTile
      icon={Gift}
      title={t('gifts.title')}
      figure={formatShortVnd(amount)}
      caption={
        goldHundredths > 0
          ? `+ ${describeGold(goldHundredths, t)}`
          : t(giftCount > 0 ? 'gifts.giftCount' : 'projectHome.startGifts', { count: giftCount })
      }
      onPress={() => navigation.navigate('GiftLedger', { projectId })}
    />
  );
}

/** Replaces the seating tile in the keepsake, where unseated guests no longer matter. */
export function BanquetTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tables = useEntities(projectId, 'tables');
  return (
    <ToolTile
      icon={Armchair}
      title={t('seating.title')}
      figure={t('projectHome.tableCount', { count: tables.length })}
      caption={t('keepsake.seatCount', { count: sumBy(tables, table => table.capacity) })}
      onPress={() => navigation.navigate('Seating', { projectId })}
    />
  );
}
