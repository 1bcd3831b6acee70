import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { NotificationBell } from '../notifications/NotificationBell';

type TabScreenProps = PropsWithChildren<{ title: string; actions?: ReactNode }>;

/** The frame of a tab: the brand band with the title, `actions` and the notification bell. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.flexible}>
      <View style={[styles.band, { paddingTop: insets.top }]}>
        <Row gap="none" style={[styles.column, styles.header]}>
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.flexible}>
            {title}
          </AppText>
          {actions}
          <NotificationBell />
        </Row>
      </View>
      <View style={[styles.column, styles.flexible]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  band: {
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    backgroundColor: colors.brand,
  },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: { minHeight: 72, paddingLeft: spacing.gutter, paddingRight: spacing.md },
});
