import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../constants/theme';
import type { Attendance, Rsvp } from '../../domain/project/guest';
import { joinDetails } from '../../i18n/planning/labels';

export const RSVP_TONES: Record<Rsvp, Tone> = {
  yes: 'success',
  maybe: 'info',
  no: 'danger',
  none: 'neutral',
};

/** "Đến · 3". Without an attendance, it says that the guest is not invited. */
export function ReplyBadge({
  attendance,
}: {
  attendance: Pick<Attendance, 'rsvp' | 'headcount'> | undefined;
}): ReactElement {
  const { t } = useTranslation();
  if (!attendance) {
    return <Badge tone="pending" label={t('guests.notInvited')} />;
  }
  const { rsvp, headcount } = attendance;
  const showsHeadcount = rsvp === 'yes' || rsvp === 'maybe';
  return (
    <Badge
      tone={RSVP_TONES[rsvp]}
      label={joinDetails(t(`rsvp.${rsvp}`), showsHeadcount && String(headcount))}
    />
  );
}
