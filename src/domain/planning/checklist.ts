import { addDays, countDaysBetween } from '../dates';
import type { Mutation } from '../edits/edit';
import { buildUpdate } from '../edits/mutations';
import type { Task } from '../project/collections';

/** How many days before the wedding each suggested task is due. Titles are the `checklist` messages. */
const CHECKLIST_LEAD_DAYS = {
  meetFamilies: 270,
  chooseDate: 260,
  agreeBudget: 250,
  draftGuestList: 240,
  planCeremonies: 230,
  visitVenues: 210,
  bookVenue: 195,
  holdProposalVisit: 180,
  checkHealth: 170,
  chooseTheme: 160,
  bookStudio: 150,
  bookPhotographer: 140,
  bookMakeup: 135,
  chooseDress: 120,
  orderSuit: 115,
  orderAoDai: 110,
  takePhotos: 100,
  buyRings: 90,
  bookDecoration: 85,
  planHoneymoon: 80,
  registerMarriage: 75,
  agreeGiftTrays: 70,
  orderGiftTrays: 60,
  bookHost: 58,
  dressParents: 55,
  finalizeGuestList: 50,
  designInvitation: 48,
  printInvitations: 45,
  findTrayBearers: 42,
  bookCars: 40,
  bookMarquee: 38,
  buyJewelry: 35,
  askRepresentatives: 32,
  sendInvitations: 30,
  chooseMenu: 28,
  prepareBedroom: 25,
  requestLeave: 24,
  bookLodging: 21,
  orderFlowers: 20,
  buyFavors: 18,
  prepareSlideshow: 15,
  fitOutfits: 14,
  collectReplies: 10,
  assignSeats: 7,
  confirmTables: 6,
  assignReceptionDesk: 5,
  prepareEnvelopes: 4,
  confirmVendors: 3,
  prepareAltar: 2,
  packEssentials: 1,
  visitBrideFamily: -2,
  settlePayments: -3,
  sendThanks: -5,
};

/** Tasks of the last days cannot be done earlier or later, so they keep their dates where possible. */
const MAX_FIXED_LEAD_DAYS = 14;

export type ChecklistKey = keyof typeof CHECKLIST_LEAD_DAYS;
export type ChecklistItem = { id: string; key: ChecklistKey; dueDate: string };
type DateChange = { oldDate: string; newDate: string; today: string };

/** The ids are fixed, so two members who add the checklist offline get it once. */
export function scheduleChecklist(weddingDate: string, today: string): ChecklistItem[] {
  const longestLeadDays = Math.max(...Object.values(CHECKLIST_LEAD_DAYS));
  const availableDays = countAvailableDays(today, weddingDate);
  return Object.entries(CHECKLIST_LEAD_DAYS).map(([key, leadDays]) => ({
    id: `checklist-${key}`,
    key: key as ChecklistKey,
    dueDate: addDays(weddingDate, -scaleLeadDays(leadDays, longestLeadDays, availableDays)),
  }));
}

/** Moves the due dates of open tasks with the wedding date, and none of them into the past. */
export function buildTaskReschedule(
  tasks: readonly Task[],
  { oldDate, newDate, today }: DateChange,
): Mutation[] {
  const availableDays = countAvailableDays(today, newDate);
  // Without this cap, one long-overdue task would compress the dates of all the others.
  const maxLeadDays = Math.max(availableDays, countAvailableDays(today, oldDate));
  const entries = tasks.flatMap(task =>
    task.dueDate && task.status !== 'done'
      ? [{ task, leadDays: Math.min(countDaysBetween(task.dueDate, oldDate), maxLeadDays) }]
      : [],
  );
  const longestLeadDays = Math.max(...entries.map(({ leadDays }) => leadDays));
  return entries.map(({ task, leadDays }) =>
    buildUpdate('tasks', task, {
      dueDate: addDays(newDate, -scaleLeadDays(leadDays, longestLeadDays, availableDays)),
    }),
  );
}

function countAvailableDays(today: string, weddingDate: string): number {
  return Math.max(0, countDaysBetween(today, weddingDate));
}

/** Compresses lead times of up to `longestLeadDays` into `availableDays`, keeping their order. */
function scaleLeadDays(leadDays: number, longestLeadDays: number, availableDays: number): number {
  const fixedDays = Math.min(MAX_FIXED_LEAD_DAYS, Math.floor(availableDays / 3));
  if (longestLeadDays <= availableDays || leadDays <= fixedDays) {
    return leadDays;
  }
  const scale = (availableDays - fixedDays) / (longestLeadDays - fixedDays);
  return fixedDays + Math.round((leadDays - fixedDays) * scale);
}
