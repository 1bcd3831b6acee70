import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { colors, spacing } from '../../constants/theme';

export type TileProps = { projectId: string };

type ToolTileProps = {
  icon: LucideIcon;
  title: string;
  /** Undefined while a figure that needs the network has not loaded. */
  figure: string | undefined;
  caption: string | undefined;
  /** Shows the caption in red. */
  needsAttention?: boolean;
  onPress(): void;
};

/** A tool on the project home. Two fit in a wrapping row. */
export function ToolTile({
  icon: Icon,
  title,
  figure,
  caption,
  needsAttention,
  onPress,
}: ToolTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row>
        <Icon size={20} color={colors.primary} />
        <Column isFlexible>
          <AppText variant="label">{title}</AppText>
        </Column>
      </Row>
      <Column gap="none">
        <AppText variant="figure">{figure ?? '–'}</AppText>
        <AppText variant="caption" color={needsAttention ? 'danger' : 'secondary'}>
          {caption}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignSelf: 'stretch',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
