import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'onLongPress'
> & {
  title: string;
  titleColor?: ColorName;
  /** Text, or nested `AppText`s. */
  subtitle?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Part of the row's press target. A pressable row without it shows a chevron. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row's press target. */
  actions?: ReactNode;
  onPress?(): void;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  actions,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const showsChevron = onPress && trailing === undefined && !actions;
  const content = (
    <>
      {Icon ? <Icon size={sizes.icon} color={colors[titleColor ?? 'primary']} /> : leading}
      <Column gap="none" isFlexible>
        <AppText variant="strong" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="secondary" numberOfLines={4}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {showsChevron ? <ChevronRight size={18} color={colors.secondary} /> : trailing}
    </>
  );
  return (
    <Row style={styles.row}>
      {onPress ? (
        <Touchable {...touchableProps} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
});
