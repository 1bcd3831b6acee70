import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Column, Row } from './Layout';

type IconCardProps = { icon: LucideIcon; title: string; subtitle: string; onPress(): void };

export function IconCard({ icon, title, subtitle, onPress }: IconCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar icon={icon} />
        <Column gap="none" isFlexible>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" color="secondary">
            {subtitle}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
