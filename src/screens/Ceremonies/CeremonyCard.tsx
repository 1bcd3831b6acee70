import { compact, sum } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { colors } from '../../constants/theme';
import type { RsvpTotals } from '../../domain/planning/guestList';
import type { Ceremony } from '../../domain/project/collections';
import { SyncMark } from '../../features/project/SyncMark';
import { formatLongDate, formatLunarDate } from '../../i18n/formatting';
import { joinDetails } from '../../i18n/planning/labels';

const TYPE_ICONS = { engagement: Gift, procession: Car, reception: Wine, other: CalendarHeart };

type CeremonyCardProps = { ceremony: Ceremony; totals: RsvpTotals; onPress?(): void };

export function CeremonyCard({ ceremony, totals, onPress }: CeremonyCardProps): ReactElement {
  const { t } = useTranslation();
  const { date, time, welcomeTime, venueName, venueAddress } = ceremony;
  const typeLabel = t(`ceremonyType.${ceremony.type}`);
  const invitedCount = sum(Object.values(totals));

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar icon={TYPE_ICONS[ceremony.type]} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{ceremony.title}</AppText>
          <AppText variant="small" color="secondary">
            <SyncMark entityId={ceremony.id}>
              {joinDetails(
                typeLabel !== ceremony.title && typeLabel,
                t(`ceremonies.${ceremony.hostSide}Hosts`),
              )}
            </SyncMark>
          </AppText>
        </Column>
        {onPress && <Pencil size={20} color={colors.primary} />}
      </Row>
      <DetailLines
        icon={Clock}
        lines={[
          joinDetails(time, formatLongDate(date)),
          formatLunarDate(date),
          welcomeTime && t('ceremonies.welcomeAt', { time: welcomeTime }),
        ]}
      />
      <DetailLines
        icon={MapPin}
        lines={venueName || venueAddress ? [venueName, venueAddress] : [t('ceremonies.noVenue')]}
      />
      {invitedCount > 0 && (
        <DetailLines
          icon={Users}
          lines={[t('ceremonies.attendance', { yesCount: totals.yes, invitedCount })]}
        />
      )}
    </Card>
  );
}

function DetailLines({
  icon: Icon,
  lines,
}: {
  icon: LucideIcon;
  lines: (string | null)[];
}): ReactElement {
  const [mainLine, ...otherLines] = compact(lines);
  return (
    <Row gap="md" style={styles.detail}>
      <Icon size={20} color={colors.secondary} />
      <Column gap="none" isFlexible>
        <AppText variant="label">{mainLine}</AppText>
        {otherLines.map(line => (
          <AppText key={line} variant="small" color="secondary">
            {line}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ detail: { alignItems: 'flex-start' } });
