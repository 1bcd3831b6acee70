import type { MediaRef } from '../../../src/domain/media/media';
import type { ReportTargetType } from '../../../src/domain/moderation/report';
import type { OperationName, OperationOutput, ParsedInput } from '../../../src/domain/operations';
import type { OperationContext, ServerContext } from './context';

export type Handler<Name extends OperationName> = (
  context: OperationContext,
  input: ParsedInput<Name>,
) => Promise<OperationOutput<Name>>;

export type Job = (context: ServerContext) => Promise<void>;

/** A copy of reported content. `authorId` is the user who answers for it. */
export type ContentSnapshot = { authorId: string; text: string; media: MediaRef[] };

export type ReportTargetHooks = {
  /** The content as `context.user` sees it. Throws `notFound` when they cannot see it. */
  getSnapshot(context: OperationContext, targetId: string): Promise<ContentSnapshot>;
  /** Hides the content from everyone, or restores it. Does nothing when it has been deleted. */
  setHidden?(context: ServerContext, targetId: string, isHidden: boolean): Promise<void>;
};

/** How an area takes part in work that spans all areas. Every hook must be idempotent. */
export type AreaHooks = {
  hourlyJobs?: Job[];
  reportTargets?: Partial<Record<ReportTargetType, ReportTargetHooks>>;
  /** Resolves to named sections of the user's data export. */
  exportUserData?(context: ServerContext, userId: string): Promise<Record<string, unknown>>;
  deleteUserData?(context: ServerContext, userId: string): Promise<void>;
  /** Deletes what the area stores for a project outside `projects/{projectId}`. */
  deleteProjectData?(context: ServerContext, projectId: string): Promise<void>;
};

export type ServerArea<Operations> = AreaHooks & {
  handlers: { [Name in keyof Operations & OperationName]: Handler<Name> };
};
