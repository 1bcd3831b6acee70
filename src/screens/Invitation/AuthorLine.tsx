import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { formatTimeAgo } from '../../i18n/formatting';

/** Who sent a reply or a wish, and when. Its children follow at the right. */
export function AuthorLine({
  name,
  timestamp,
  children,
}: PropsWithChildren<{ name: string; timestamp: number }>): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={name} size={40} />
      <Column gap="none" isFlexible>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption" color="secondary">
          {formatTimeAgo(timestamp)}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
