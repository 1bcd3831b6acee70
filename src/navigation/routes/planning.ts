import type { TaskStatus } from '../../domain/project/task';
import { BudgetItemScreen } from '../../screens/Budget/BudgetItemScreen';
import { BudgetScreen } from '../../screens/Budget/BudgetScreen';
import { EditBudgetItemScreen } from '../../screens/Budget/EditBudgetItemScreen';
import { EditPaymentScreen } from '../../screens/Budget/EditPaymentScreen';
import { EditProjectVendorScreen } from '../../screens/Budget/EditProjectVendorScreen';
import { CeremoniesScreen } from '../../screens/Ceremonies/CeremoniesScreen';
import { EditCeremonyScreen } from '../../screens/Ceremonies/EditCeremonyScreen';
import { EditGuestScreen } from '../../screens/Guests/EditGuestScreen';
import { GuestScreen } from '../../screens/Guests/GuestScreen';
import { GuestsScreen } from '../../screens/Guests/GuestsScreen';
import { ImportGuestsScreen } from '../../screens/Guests/import/ImportGuestsScreen';
import { EditMemberScreen } from '../../screens/Members/EditMemberScreen';
import { InviteMemberScreen } from '../../screens/Members/InviteMemberScreen';
import { JoinProjectScreen } from '../../screens/Members/JoinProjectScreen';
import { MembersScreen } from '../../screens/Members/MembersScreen';
import { AutoSeatingScreen } from '../../screens/Seating/AutoSeatingScreen';
import { EditTableScreen } from '../../screens/Seating/EditTableScreen';
import { NewTablesScreen } from '../../screens/Seating/NewTablesScreen';
import { SeatingScreen } from '../../screens/Seating/SeatingScreen';
import { SeatingTableScreen } from '../../screens/Seating/SeatingTableScreen';
import { EditTaskScreen } from '../../screens/Tasks/EditTaskScreen';
import { TasksScreen } from '../../screens/Tasks/TasksScreen';
import type { RouteTable } from '../routeTable';

/** An `Edit…` route creates an entity when its optional id is absent. Other optional params preset the form. */
export type PlanningParams = {
  Tasks: { projectId: string; status?: TaskStatus };
  EditTask: { projectId: string; taskId?: string; status?: TaskStatus };
  Ceremonies: { projectId: string };
  EditCeremony: { projectId: string; ceremonyId?: string };
  Guests: { projectId: string };
  Guest: { projectId: string; guestId: string };
  EditGuest: { projectId: string; guestId?: string; ceremonyId?: string };
  ImportGuests: { projectId: string };
  Seating: { projectId: string };
  NewTables: { projectId: string; ceremonyId: string };
  AutoSeating: { projectId: string; ceremonyId: string };
  SeatingTable: { projectId: string; tableId: string };
  EditTable: { projectId: string; tableId: string };
  Budget: { projectId: string; tab?: 'items' | 'payments' | 'vendors' };
  BudgetItem: { projectId: string; budgetItemId: string };
  EditBudgetItem: { projectId: string; budgetItemId?: string };
  EditPayment: { projectId: string; paymentId?: string; budgetItemId?: string };
  EditProjectVendor: { projectId: string; vendorId?: string };
  Members: { projectId: string };
  InviteMember: { projectId: string };
  EditMember: { projectId: string; userId: string };
  JoinProject: { invitationId: string };
};

const PROJECT = 'projects/:projectId';

export const planningRoutes: RouteTable<PlanningParams> = {
  Tasks: { path: `${PROJECT}/tasks`, component: TasksScreen },
  EditTask: { path: `${PROJECT}/task-editor/:taskId?`, component: EditTaskScreen },
  Ceremonies: { path: `${PROJECT}/ceremonies`, component: CeremoniesScreen },
  EditCeremony: { path: `${PROJECT}/ceremony-editor/:ceremonyId?`, component: EditCeremonyScreen },
  Guests: { path: `${PROJECT}/guests`, component: GuestsScreen },
  Guest: { path: `${PROJECT}/guests/:guestId`, component: GuestScreen },
  EditGuest: { path: `${PROJECT}/guest-editor/:guestId?`, component: EditGuestScreen },
  ImportGuests: { path: `${PROJECT}/guest-import`, component: ImportGuestsScreen },
  Seating: { path: `${PROJECT}/seating`, component: SeatingScreen },
  NewTables: { path: `${PROJECT}/seating/:ceremonyId/new-tables`, component: NewTablesScreen },
  AutoSeating: { path: `${PROJECT}/seating/:ceremonyId/auto`, component: AutoSeatingScreen },
  SeatingTable: { path: `${PROJECT}/tables/:tableId`, component: SeatingTableScreen },
  EditTable: { path: `${PROJECT}/table-editor/:tableId`, component: EditTableScreen },
  Budget: { path: `${PROJECT}/budget`, component: BudgetScreen },
  BudgetItem: { path: `${PROJECT}/budget/:budgetItemId`, component: BudgetItemScreen },
  EditBudgetItem: {
    path: `${PROJECT}/budget-editor/:budgetItemId?`,
    component: EditBudgetItemScreen,
  },
  EditPayment: { path: `${PROJECT}/payment-editor/:paymentId?`, component: EditPaymentScreen },
  EditProjectVendor: {
    path: `${PROJECT}/vendor-editor/:vendorId?`,
    component: EditProjectVendorScreen,
  },
  Members: { path: `${PROJECT}/members`, component: MembersScreen },
  InviteMember: { path: `${PROJECT}/invite-member`, component: InviteMemberScreen },
  EditMember: { path: `${PROJECT}/members/:userId`, component: EditMemberScreen },
  JoinProject: { path: 'join/:invitationId', component: JoinProjectScreen },
};
