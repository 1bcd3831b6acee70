import type { ReactElement } from 'react';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Row } from '../../components/Layout';
import { canRead } from '../../domain/project/permissions';
import { useMember } from '../../store/projectHooks';
import { DueNext } from './DueNext';
import {
  BudgetTile,
  CeremoniesTile,
  GuestsTile,
  MembersTile,
  SeatingTile,
  TasksTile,
} from './PlanningTiles';
import { ProjectProgress } from './ProjectProgress';
import { AlbumsTile, InvitationTile } from './SharingTiles';
import { DeskTile, GiftsTile } from './WeddingDayTiles';

export function ProjectPlan({ projectId }: { projectId: string }): ReactElement {
  const hasMoneyAccess = canRead(useMember(projectId), 'money');
  return (
    <>
      <ProjectProgress projectId={projectId} />
      <Row gap="md" isWrapping>
        <TasksTile projectId={projectId} />
        <CeremoniesTile projectId={projectId} />
        <GuestsTile projectId={projectId} />
        <SeatingTile projectId={projectId} />
        {hasMoneyAccess && <BudgetTile projectId={projectId} />}
        <InvitationTile projectId={projectId} />
        <DeskTile projectId={projectId} />
        {hasMoneyAccess && <GiftsTile projectId={projectId} />}
        <AlbumsTile projectId={projectId} />
        <MembersTile projectId={projectId} />
      </Row>
      <BelowTheFold>
        <DueNext projectId={projectId} />
      </BelowTheFold>
    </>
  );
}
