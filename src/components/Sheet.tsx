import X from 'lucide-react-native/icons/x';
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { IsConcealedContext } from '../context/LockContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

type SheetProps = PropsWithChildren<{
  title: string;
  isVisible: boolean;
  onClose(): void;
  /** iOS cannot present another sheet or a system picker until this has been called. */
  onHidden?(): void;
  footer?: ReactNode;
  /** Gives the sheet a fixed height and no scroll view, for a child that is an `ItemList`. */
  hasList?: boolean;
}>;

const ANIMATION_MS = 200;

/** Lists hold a sheet in each row, so one is mounted only when it is first opened. */
export function Sheet(props: SheetProps): ReactElement | null {
  const [wasOpened, setWasOpened] = useState(props.isVisible);
  if (props.isVisible && !wasOpened) {
    setWasOpened(true);
  }
  return wasOpened ? <SheetModal {...props} /> : null;
}

function SheetModal({
  title,
  isVisible,
  onClose,
  onHidden,
  footer,
  hasList,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isConcealed = useContext(IsConcealedContext);
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible && !isConcealed}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      backdropColor={colors.ink}
      backdropOpacity={0.4}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, { paddingTop: insets.top + spacing.xxl }]}
      >
        <View
          style={[
            styles.sheet,
            hasList && styles.flexible,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.flexible}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          {hasList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.white,
  },
  flexible: { flex: 1 },
  header: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
