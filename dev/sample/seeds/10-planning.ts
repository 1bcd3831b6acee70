import { addDays, toVietnamDate } from '../../../src/domain/dates';
import type { Mutation } from '../../../src/domain/edits/edit';
import { buildCreate, buildUpdate } from '../../../src/domain/edits/mutations';
import { createId } from '../../../src/domain/ids';
import { scheduleChecklist } from '../../../src/domain/planning/checklist';
import { getJoinPath } from '../../../src/domain/planning/membership';
import type { TaskStatus } from '../../../src/domain/project/task';
import { getTranslator } from '../../../src/i18n';
import { uploadPhoto } from '../photos';
import { buildSampleBudget } from '../planning/budget';
import { seedReception } from '../planning/receptions';
import { readEntities, sendMutations } from '../projects';
import type { SampleData } from '../seedSampleData';

const BRIDE_RECEPTION_ID = 'vu-quy';

/** Paths below `/projects/<id>`. */
const PATHS = {
  ProjectHome: '',
  Tasks: '/tasks',
  Ceremonies: '/ceremonies',
  Guests: '/guests',
  Seating: '/seating',
  Budget: '/budget',
  Members: '/members',
  EditProject: '/edit',
  EditTask: '/task-editor/checklist-sendInvitations',
  EditCeremony: `/ceremony-editor/${BRIDE_RECEPTION_ID}`,
  Guest: '/guests/groom-guest-1',
  EditGuest: '/guest-editor',
  ImportGuests: '/guest-import',
  SeatingTable: '/tables/groom-table-1',
  EditTable: '/table-editor/groom-table-1',
  NewTables: `/seating/${BRIDE_RECEPTION_ID}/new-tables`,
  AutoSeating: `/seating/${BRIDE_RECEPTION_ID}/auto`,
  BudgetItem: '/budget/banquet',
  BudgetPayments: '/budget?tab=payments',
  BudgetVendors: '/budget?tab=vendors',
  EditBudgetItem: '/budget-editor/banquet',
  EditPayment: '/payment-editor/payment-2',
  EditProjectVendor: '/vendor-editor/banquet-vendor',
  InviteMember: '/invite-member',
  EditMember: '/members/dung',
};

export async function seedArea(sample: SampleData): Promise<void> {
  const { projectId, receptionId, people } = sample;
  const today = toVietnamDate(Date.now());

  await sendMutations(people.quan, projectId, [
    ...(await buildCeremonies(sample)),
    ...buildTasks(sample, today),
    ...buildSampleBudget(today),
  ]);
  await seedReception(people.dung, projectId, {
    ceremonyId: BRIDE_RECEPTION_ID,
    side: 'bride',
    tableName: 'Mâm',
    tableCount: 40,
    capacity: 6,
  });
  await seedReception(people.binh, projectId, {
    ceremonyId: receptionId,
    side: 'groom',
    tableName: 'Bàn',
    tableCount: 36,
    capacity: 10,
  });
  await people.quan.call('project.setCover', {
    projectId,
    mediaId: await uploadPhoto(people.quan),
  });

  const invitationId = createId();
  await people.quan.call('memberInvitation.send', {
    projectId,
    invitationId,
    username: 'bao',
    role: 'editor',
    hasMoneyGrant: false,
  });

  sample.screens.push(
    ...Object.entries(PATHS).map(([name, path]) => ({
      name,
      path: `/projects/${projectId}${path}`,
      person: 'quan' as const,
    })),
    { name: 'JoinProject', path: getJoinPath(invitationId), person: 'bao' },
    { name: 'ProjectsInvited', path: '/projects', person: 'bao' },
  );
}

async function buildCeremonies({ projectId, weddingDate }: SampleData): Promise<Mutation[]> {
  const brideHome = {
    hostSide: 'bride',
    venueName: 'Tư gia nhà gái',
    venueAddress: 'Xóm 5, xã Kim Liên, Nghệ An',
  } as const;
  const receptions = await readEntities(projectId, 'ceremonies');
  return [
    buildCreate('ceremonies', {
      ...brideHome,
      type: 'engagement',
      title: 'Ăn hỏi',
      date: addDays(weddingDate, -21),
      time: '09:00',
    }),
    buildCreate(
      'ceremonies',
      {
        ...brideHome,
        type: 'reception',
        title: 'Vu quy',
        date: addDays(weddingDate, -7),
        time: '10:30',
      },
      BRIDE_RECEPTION_ID,
    ),
    ...receptions.map(reception =>
      buildUpdate('ceremonies', reception, {
        hostSide: 'groom',
        time: '18:30',
        welcomeTime: '17:30',
        venueName: 'Nhà hàng Sen Vàng',
        venueAddress: '128 Hoàng Văn Thụ, phường Đức Nhuận, TP. Hồ Chí Minh',
      }),
    ),
  ];
}

/** The checklist of a couple who began a year ahead and is a few days behind. */
function buildTasks({ weddingDate, people }: SampleData, today: string): Mutation[] {
  const t = getTranslator('vi');
  const assigneeIds = [people.quan.id, people.thuha.id, null, people.binh.id, null, people.dung.id];
  return scheduleChecklist(weddingDate, addDays(weddingDate, -365)).map(
    ({ id, key, dueDate }, index) => {
      const status = getSampleStatus(dueDate, today);
      const assigneeId = status === 'done' ? null : assigneeIds[index % assigneeIds.length];
      return buildCreate(
        'tasks',
        { title: t(`checklist.${key}`), dueDate, status, assigneeId },
        id,
      );
    },
  );
}

function getSampleStatus(dueDate: string, today: string): TaskStatus {
  if (dueDate < addDays(today, -5)) {
    return 'done';
  }
  return dueDate >= today && dueDate < addDays(today, 6) ? 'doing' : 'todo';
}
