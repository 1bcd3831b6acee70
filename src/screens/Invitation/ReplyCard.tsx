import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import type { Answer, ReplyVersion } from '../../domain/invitation/reply';
import type { Ceremony } from '../../domain/project/collections';
import { AuthorLine } from './AuthorLine';

type ReplyCardProps = { reply: ReplyVersion; ceremonies: Ceremony[]; onPress?(): void };

const ANSWER_TONES = { yes: 'success', maybe: 'info', no: 'danger' } as const;

export function ReplyCard({ reply, ceremonies, onPress }: ReplyCardProps): ReactElement {
  const { t } = useTranslation();

  function describeAnswer({ ceremonyId, rsvp, headcount }: Answer): string {
    const answerText = rsvp === 'no' ? t('rsvp.no') : `${t(`rsvp.${rsvp}`)} · ${headcount}`;
    const ceremony = ceremonies.find(({ id }) => id === ceremonyId);
    return ceremony && ceremonies.length > 1 ? `${ceremony.title}: ${answerText}` : answerText;
  }

  return (
    <Card onPress={onPress}>
      <AuthorLine name={reply.name} timestamp={reply.repliedAt} />
      <Row isWrapping>
        {reply.answers.map(answer => (
          <Badge
            key={answer.ceremonyId}
            label={describeAnswer(answer)}
            tone={ANSWER_TONES[answer.rsvp]}
          />
        ))}
      </Row>
      {reply.note ? <AppText variant="small">{reply.note}</AppText> : null}
    </Card>
  );
}
