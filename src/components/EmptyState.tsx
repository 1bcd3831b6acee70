import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../assets/Illustration';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Column } from './Layout';

type EmptyStateProps = PropsWithChildren<{ icon: LucideIcon; title: string; message: string }>;

/** Its children are the buttons for the next action. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <Illustration icon={icon} />
      <Column gap="xs">
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" color="secondary" isCentered>
          {message}
        </AppText>
      </Column>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
});
