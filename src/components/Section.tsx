import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

type SectionProps = PropsWithChildren<{
  title: string;
  action?: ReactNode;
  /** `none` suits `ListRow`s, which bring their own separators. */
  gap?: 'none' | 'md';
}>;

export function Section({ title, action, gap = 'none', children }: SectionProps): ReactElement {
  return (
    <Column gap={gap === 'none' ? 'xs' : gap}>
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </Column>
        {action}
      </Row>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
