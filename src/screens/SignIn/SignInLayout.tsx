import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../../assets/Logo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ScrollContent } from '../../components/ScrollContent';
import { colors, radii, spacing } from '../../constants/theme';
import { useLanguageSetting } from '../../features/account/useLanguageSetting';

type SignInLayoutProps = PropsWithChildren<{
  title: string;
  message: string;
  artwork?: ReactNode;
  onBack?(): void;
}>;

/** Peach shapes behind one round card. */
export function SignInLayout({
  title,
  message,
  artwork = <Logo size={64} />,
  onBack,
  children,
}: SignInLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguageSetting();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <SafeAreaView style={styles.safeArea}>
        <ScrollContent>
          <Row>
            {onBack && (
              <IconButton
                variant="outlined"
                color="ink"
                icon={ChevronLeft}
                label={t('common.back')}
                onPress={onBack}
              />
            )}
            <Column isFlexible />
            <Button
              variant="text"
              isCompact
              label={t('signIn.otherLanguage')}
              onPress={() => setLanguage(language === 'vi' ? 'en' : 'vi')}
            />
          </Row>
          <Column gap="xl" style={styles.body}>
            <View style={styles.artwork}>{artwork}</View>
            <Card style={styles.card}>
              <Column gap="xs">
                <AppText role="heading" variant="title" isCentered>
                  {title}
                </AppText>
                <AppText variant="small" color="secondary" isCentered>
                  {message}
                </AppText>
              </Column>
              {children}
            </Card>
          </Column>
        </ScrollContent>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white, overflow: 'hidden' },
  safeArea: { flex: 1 },
  circle: { position: 'absolute', width: 420, height: 420, borderRadius: radii.round },
  topCircle: { top: -170, right: -150, backgroundColor: colors.tint },
  bottomCircle: { bottom: -220, left: -190, backgroundColor: colors.tintStrong },
  body: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
  },
  artwork: { alignItems: 'center' },
  card: { gap: spacing.lg, padding: spacing.gutter, borderRadius: radii.xl },
});
