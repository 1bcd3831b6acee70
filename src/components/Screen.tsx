import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export type ScreenLayoutProps = PropsWithChildren<{
  title: string;
  /** Outlined `IconButton`s at the right of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}>;

/** The frame of a screen above the tabs. Its child is a `ScrollContent` or a list. */
export function Screen({ title, actions, footer, children }: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
  return (
    <View style={[styles.page, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.column, { paddingTop: insets.top }]}>
        <Row style={styles.header}>
          <IconButton
            variant="outlined"
            color="ink"
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={2}
            style={styles.flexible}
          >
            {title}
          </AppText>
          <Row style={styles.actions}>{actions}</Row>
        </Row>
        <View style={styles.flexible}>{children}</View>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm, minHeight: 64 },
  flexible: { flex: 1 },
  actions: { minWidth: sizes.touchTarget },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
