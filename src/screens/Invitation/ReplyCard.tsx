import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import type { ReplyVersion } from '../../domain/invitation/reply';
import type { Ceremony } from '../../domain/project/collections';
import { ReplyBadge } from '../../features/guests/ReplyBadge';
import { AuthorLine } from './AuthorLine';

type ReplyCardProps = { reply: ReplyVersion; ceremonies: Ceremony[]; onPress?(): void };

export function ReplyCard({ reply, ceremonies, onPress }: ReplyCardProps): ReactElement {
  function renderAnswer({ id, title }: Ceremony): ReactElement | undefined {
    const answer = reply.answers.find(({ ceremonyId }) => ceremonyId === id);
    return (
      answer && (
        <Row key={id}>
          <Column isFlexible>
            <AppText variant="small" color="secondary">
              {title}
            </AppText>
          </Column>
          <ReplyBadge attendance={answer} />
        </Row>
      )
    );
  }

  return (
    <Card onPress={onPress}>
      <AuthorLine name={reply.name} timestamp={reply.repliedAt} />
      {ceremonies.map(renderAnswer)}
      {reply.note ? <AppText>{reply.note}</AppText> : null}
    </Card>
  );
}
