import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { colors, radii, spacing } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import type { GroupView, PageView } from '../../domain/community/channel';

type ChannelCardProps = {
  channel: GroupView | PageView;
  /** Shown when the channel has no cover. */
  icon: LucideIcon;
  caption: string;
  /** The viewer's relation to the channel. An admin role takes its place. */
  status: string | undefined;
  onPress(): void;
};

export function ChannelCard({
  channel,
  icon: Icon,
  caption,
  status,
  onPress,
}: ChannelCardProps): ReactElement {
  const { t } = useTranslation();
  const { CachedImage } = useDevice();
  const statusLabel = channel.adminRole ? t('channel.admin') : status;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.cover}>
        {channel.cover ? (
          <CachedImage uri={channel.cover.previewUrl} />
        ) : (
          <Icon size={32} color={colors.primary} />
        )}
      </View>
      <Column gap="xs" isFlexible>
        <AppText variant="strong" numberOfLines={2}>
          {channel.name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
        <Row gap="xs" isWrapping>
          <Badge label={t(`topic.${channel.topic}`)} />
          {statusLabel !== undefined && <Badge tone="neutral" label={statusLabel} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  cover: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
});
