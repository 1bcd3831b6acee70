import { addDays } from '../../../src/domain/dates';
import { buildTaskReschedule, scheduleChecklist } from '../../../src/domain/planning/checklist';
import { createTestProject } from './testProject';

const TODAY = '2027-01-01';
const WEDDING_DATE = '2027-11-20';

function getDueDate(weddingDate, key) {
  return scheduleChecklist(weddingDate, TODAY).find(item => item.key === key).dueDate;
}

function rescheduleTasks(tasks, newDate) {
  const project = createTestProject();
  const entities = tasks.map(task => project.addEntity('tasks', { title: 'Việc', ...task }));
  project.saveEdit(
    ...buildTaskReschedule(entities, { oldDate: WEDDING_DATE, newDate, today: TODAY }),
  );
  return project.listEntities('tasks').map(task => task.dueDate);
}

test('the checklist of a distant wedding is dated back from the wedding day', () => {
  expect(getDueDate(WEDDING_DATE, 'sendInvitations')).toBe('2027-10-21');
});

test.each([0, 1, 7, 45, 200])(
  'the checklist of a wedding in %i days starts today and keeps its order',
  dayCount => {
    const dueDates = scheduleChecklist(addDays(TODAY, dayCount), TODAY).map(item => item.dueDate);

    expect(dueDates[0]).toBe(TODAY);
    expect(dueDates).toEqual([...dueDates].sort());
  },
);

test('a compressed checklist leaves the last week as it is', () => {
  expect(getDueDate('2027-02-15', 'assignSeats')).toBe('2027-02-08');
});

test('a postponement moves only open tasks that have a date', () => {
  const tasks = [
    { dueDate: '2027-10-01' },
    { dueDate: '2027-10-01', status: 'done' },
    { dueDate: null },
  ];

  expect(rescheduleTasks(tasks, '2027-11-27')).toEqual(['2027-10-08', '2027-10-01', null]);
});

test('an earlier wedding moves no task into the past', () => {
  expect(
    rescheduleTasks([{ dueDate: '2027-03-01' }, { dueDate: '2027-11-19' }], '2027-02-01'),
  ).toEqual([TODAY, '2027-01-31']);
});
