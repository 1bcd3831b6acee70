import { compareKeys } from '../names';
import type { Task } from '../project/collections';

/** Sorts after every date. */
const NO_DUE_DATE = '9999';

export function isTaskOverdue(task: Task, today: string): boolean {
  return task.status !== 'done' && task.dueDate !== null && task.dueDate < today;
}

export function sortTasks(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(
    (a, b) =>
      compareKeys(a.dueDate ?? NO_DUE_DATE, b.dueDate ?? NO_DUE_DATE) ||
      compareKeys(a.title, b.title),
  );
}

export function countDoneTasks(tasks: readonly Task[]): number {
  return tasks.filter(task => task.status === 'done').length;
}

/** Rounds down, so that it is 100 only when every task is done. */
export function getProgressPercent(tasks: readonly Task[]): number {
  return tasks.length > 0 ? Math.floor((100 * countDoneTasks(tasks)) / tasks.length) : 0;
}
