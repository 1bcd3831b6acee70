import { budget, budgetCategory, payments, projectVendors } from './budget';
import { ceremonies, ceremonyType } from './ceremonies';
import { checklist } from './checklist';
import { fields } from './fields';
import { guestImport, importSkipReason, spreadsheetErrors } from './guestImport';
import { guestField, guests, guestSelection, guestStatus } from './guests';
import { memberErrors, projectMembers, projectRole, projectRoleHint } from './members';
import { autoSeating, seating } from './seating';
import { due, tasks, taskStatus } from './tasks';

export const planningMessages = {
  autoSeating,
  budget,
  budgetCategory,
  ceremonies,
  ceremonyType,
  checklist,
  due,
  fields,
  guestField,
  guestImport,
  guests,
  guestSelection,
  guestStatus,
  importSkipReason,
  payments,
  projectMembers,
  projectRole,
  projectRoleHint,
  projectVendors,
  seating,
  tasks,
  taskStatus,
};

export const planningErrors = {
  ...memberErrors,
  ...spreadsheetErrors,
  mergedNoteTooLong: {
    vi: 'Ghi chú của hai khách cộng lại dài quá {{limit}} ký tự. Hãy rút gọn trước khi gộp.',
    en: 'The two notes together exceed {{limit}} characters. Shorten them before merging.',
  },
};
