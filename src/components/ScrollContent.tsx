import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../constants/theme';

type ScrollContentProps = PropsWithChildren<{ hasFloatingButton?: boolean }>;

/** A screen's scrolling body, with the gutter and a gap between its children. */
export function ScrollContent({ hasFloatingButton, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasFloatingButton && styles.clearance]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.md },
  clearance: { paddingBottom: sizes.floatingButtonClearance },
});
