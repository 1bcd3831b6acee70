import X from 'lucide-react-native/icons/x';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../constants/theme';
import { IsConcealedContext } from '../context/LockContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

type FullScreenModalProps = PropsWithChildren<{
  title: string;
  onClose(): void;
  actions?: ReactNode;
}>;

/** A black modal for photos and the camera. It is open while mounted. */
export function FullScreenModal({
  title,
  onClose,
  actions,
  children,
}: FullScreenModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isConcealed = useContext(IsConcealedContext);

  // On Android a modal is a separate window and needs its own gesture root.
  return (
    <Modal
      visible={!isConcealed}
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StatusBar barStyle="light-content" />
        <Row style={styles.header}>
          <IconButton icon={X} color="white" label={t('common.close')} onPress={onClose} />
          <Column isFlexible>
            <AppText role="heading" variant="strong" color="white" isCentered>
              {title}
            </AppText>
          </Column>
          <Row style={styles.actions}>{actions}</Row>
        </Row>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  header: { padding: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
});
