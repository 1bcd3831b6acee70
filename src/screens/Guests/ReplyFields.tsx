import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { StepperField } from '../../components/form/StepperField';
import { LIMITS } from '../../domain/limits';
import type { ReplyValues } from '../../domain/planning/guestForm';
import { getRsvpOptions } from '../../i18n/planning/labels';

type ReplyFieldsProps = { reply: ReplyValues; onChange(reply: ReplyValues): void };

export function ReplyFields({ reply, onChange }: ReplyFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        variant="chips"
        label={t('guestField.rsvp')}
        options={getRsvpOptions(t)}
        value={reply.rsvp}
        onChange={rsvp => onChange({ ...reply, rsvp })}
      />
      {reply.rsvp !== 'no' && (
        <StepperField
          label={t('guestField.headcount')}
          max={LIMITS.partySize}
          value={reply.headcount}
          onChange={headcount => onChange({ ...reply, headcount })}
        />
      )}
    </>
  );
}
