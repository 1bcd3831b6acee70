import { isEqual, omitBy } from 'es-toolkit';
import { useRef, useState } from 'react';
import type { ContentFields, MediaSlot } from '../../../domain/invitation/content';
import type { InvitationView } from '../../../domain/invitation/operations';
import { useCallOperation } from '../../../store/useCallOperation';

export const BUILDER_STEPS = [
  'theme',
  'photos',
  'events',
  'story',
  'music',
  'rsvp',
  'gift',
  'preview',
  'publish',
] as const;

export type BuilderStep = (typeof BUILDER_STEPS)[number];
export type DraftChanges = {
  fields: Partial<ContentFields>;
  mediaIds: Partial<Record<MediaSlot, string[]>>;
};

export type Builder = {
  projectId: string;
  /** As it was when the current step opened. */
  invitation: InvitationView;
  step: BuilderStep;
  /** Saves `changes` to the draft, then opens `step`. */
  openStep(step: BuilderStep, changes?: DraftChanges): Promise<void>;
};

export type StepProps = { builder: Builder };

const NO_CHANGES: DraftChanges = { fields: {}, mediaIds: {} };

export function useBuilder(
  projectId: string,
  initialInvitation: InvitationView,
  initialStep: BuilderStep,
): Builder {
  const callOperation = useCallOperation();
  const [{ invitation, step }, setState] = useState({
    invitation: initialInvitation,
    step: initialStep,
  });
  // A save that failed may have reached the server, so its values count as changed.
  const unconfirmedChanges = useRef(NO_CHANGES);

  async function openStep(
    nextStep: BuilderStep,
    changes: DraftChanges = NO_CHANGES,
  ): Promise<void> {
    const unconfirmed = unconfirmedChanges.current;
    // Unchanged values are not sent, so they cannot overwrite what the partner saved meanwhile.
    const fields = omitBy(
      changes.fields,
      (value, name) => !(name in unconfirmed.fields) && isEqual(value, invitation.draft[name]),
    );
    const mediaIds = omitBy(
      changes.mediaIds,
      (ids, slot) =>
        !(slot in unconfirmed.mediaIds) &&
        isEqual(
          ids,
          invitation.draftMedia[slot].map(({ id }) => id),
        ),
    );
    const needsSaving = invitation.state === 'none' || !isEqual({ fields, mediaIds }, NO_CHANGES);
    unconfirmedChanges.current = { fields, mediaIds };
    setState({
      step: nextStep,
      invitation: needsSaving
        ? await callOperation('invitation.saveDraft', { projectId, fields, mediaIds })
        : invitation,
    });
    unconfirmedChanges.current = NO_CHANGES;
  }

  return { projectId, invitation, step, openStep };
}
