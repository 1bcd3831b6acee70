import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { useDevice } from '../context/ServicesContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Layout';
import type { ToastOptions } from './toasts';

/** Keeps a toast below the header, whose buttons stay usable. */
const HEADER_CLEARANCE = 64;

const TOAST_TYPES = {
  card: ({ isVisible, text1 = '', props }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard message={text1} {...props} /> : null,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_TYPES} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}

function ToastCard({
  message,
  tone = 'success',
  action,
  offersSystemSettings,
}: ToastOptions & { message: string }): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  const shownAction = offersSystemSettings
    ? { label: t('common.openSystemSettings'), onPress: openSystemSettings }
    : action;

  function runAction(): unknown {
    Toast.hide();
    return shownAction?.onPress();
  }

  return (
    <Row gap="md" role="alert" style={styles.card}>
      <View style={[styles.pill, { backgroundColor: colors[tone] }]} />
      <Pressable accessible={false} onPress={() => Toast.hide()} style={styles.message}>
        <AppText variant="label">{message}</AppText>
      </Pressable>
      {shownAction && (
        <Button variant="text" isCompact label={shownAction.label} onPress={runAction} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 440,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  pill: { width: 6, height: 32, borderRadius: radii.round },
  message: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
