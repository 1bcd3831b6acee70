import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import type { Wish } from '../../domain/invitation/wish';
import { useCallOperation } from '../../store/useCallOperation';
import { AuthorLine } from './AuthorLine';

type WishCardProps = { projectId: string; wish: Wish; canModerate: boolean };

export function WishCard({ projectId, wish, canModerate }: WishCardProps): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const { status } = wish;

  function renderButton(label: string, isVisible: boolean): ReactElement {
    return (
      <Button
        isCompact
        variant={isVisible ? 'secondary' : 'text'}
        label={label}
        accessibilityLabel={`${label}: ${wish.authorName}`}
        onPress={() => callOperation('wish.setVisible', { projectId, wishId: wish.id, isVisible })}
      />
    );
  }

  return (
    <Card>
      <AuthorLine name={wish.authorName} timestamp={wish.createdAt}>
        {status === 'pending' && <Badge tone="pending" label={t('invitation.wishPending')} />}
        {status === 'hidden' && <Badge tone="neutral" label={t('invitation.wishHidden')} />}
        {status === 'visible' && canModerate && renderButton(t('invitation.hideWish'), false)}
      </AuthorLine>
      <AppText color={status === 'hidden' ? 'secondary' : 'ink'}>{wish.text}</AppText>
      {status === 'pending' && canModerate && (
        <Row>
          {renderButton(t('invitation.approveWish'), true)}
          {renderButton(t('invitation.hideWish'), false)}
        </Row>
      )}
      {status === 'hidden' && canModerate && (
        <Row>{renderButton(t('invitation.showWish'), true)}</Row>
      )}
    </Card>
  );
}
