import { ModerationScreen } from '../../screens/Moderation/ModerationScreen';
import { ReportCaseScreen } from '../../screens/Moderation/ReportCaseScreen';
import type { RouteTable } from '../routeTable';

export type ModerationParams = { Moderation: undefined; ReportCase: { caseId: string } };

export const moderationRoutes: RouteTable<ModerationParams> = {
  Moderation: { path: 'moderation', component: ModerationScreen },
  ReportCase: { path: 'moderation/:caseId', component: ReportCaseScreen },
};
