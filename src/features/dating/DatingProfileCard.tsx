import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { MediaCollage } from '../../components/media/MediaCollage';
import { useSession } from '../../context/SessionContext';
import type { DatingCard } from '../../domain/dating/dating';
import { SafetyMenu } from '../safety/SafetyMenu';

export function DatingProfileCard({
  card: { person, age, about, photos },
  children,
}: PropsWithChildren<{ card: DatingCard }>): ReactElement {
  const { t } = useTranslation();
  const isOwn = useSession().userId === person.id;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={person.displayName} imageUrl={person.avatarUrl} />
        <Column isFlexible>
          <AppText variant="heading">
            {t('dating.nameAndAge', { name: person.displayName, age })}
          </AppText>
        </Column>
        {!isOwn && (
          <SafetyMenu
            title={person.displayName}
            blockTarget={person}
            reportTarget={{ targetType: 'datingProfile', targetId: person.id }}
          />
        )}
      </Row>
      <MediaCollage media={photos} />
      {about ? <AppText>{about}</AppText> : null}
      {children}
    </Card>
  );
}
