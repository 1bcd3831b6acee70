import type { OperationName, OperationOutput, ParsedInput } from '../../../src/domain/operations';
import type { OperationContext, ServerContext } from './context';

export type Handler<Name extends OperationName> = (
  context: OperationContext,
  input: ParsedInput<Name>,
) => Promise<OperationOutput<Name>>;

export type Job = (context: ServerContext) => Promise<void>;

/** How an area takes part in work that spans all areas. Every hook must be idempotent. */
export type AreaHooks = {
  hourlyJobs?: Job[];
  /** Resolves to named sections of the user's data export. */
  exportUserData?(context: ServerContext, userId: string): Promise<Record<string, unknown>>;
  deleteUserData?(context: ServerContext, userId: string): Promise<void>;
  /** Deletes what the area stores for a project outside `projects/{projectId}`. */
  deleteProjectData?(context: ServerContext, projectId: string): Promise<void>;
};

export type ServerArea<Operations> = AreaHooks & {
  handlers: { [Name in keyof Operations & OperationName]: Handler<Name> };
};
