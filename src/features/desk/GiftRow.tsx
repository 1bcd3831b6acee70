import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import type { Gift } from '../../domain/project/collections';
import { isMoneyKind } from '../../domain/project/gift';
import { canEdit } from '../../domain/project/permissions';
import { describeGiftValue } from '../../i18n/desk/labels';
import { joinDetails } from '../../i18n/planning/labels';
import { useEntity, useMember } from '../../store/projectHooks';
import { SyncMark } from '../project/SyncMark';

/** Opens the gift's form for a member who may edit it. */
export function GiftRow({ projectId, gift }: { projectId: string; gift: Gift }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = canEdit(useMember(projectId), 'money');
  const guest = useEntity(projectId, 'guests', gift.guestId);
  const details = joinDetails(
    t(`side.${gift.side}`),
    guest?.group,
    isMoneyKind(gift.kind) && t(`giftKind.${gift.kind}`),
    gift.note,
  );
  return (
    <ListRow
      title={gift.giverName}
      subtitle={<SyncMark entityId={gift.id}>{details}</SyncMark>}
      trailing={<AppText variant="label">{describeGiftValue(gift, t)}</AppText>}
      onPress={
        isEditable
          ? () => navigation.navigate('EditGift', { projectId, giftId: gift.id })
          : undefined
      }
    />
  );
}
