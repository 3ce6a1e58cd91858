import { union } from 'lodash-es';

/** Fan-out work, recorded in a marker atomically with the change that requires it, so that a retry resumes it. */
export interface TaskQueue<Task extends string> {
  pendingTasks: Task[];
  /** Increases whenever tasks are added. A run clears `pendingTasks` only at the revision that it started from. */
  revision: number;
}

export function addPendingTasks<Task extends string>(
  previous: TaskQueue<Task> | null,
  isTaskRequired: Record<Task, boolean>,
): TaskQueue<Task> {
  const addedTasks = (Object.keys(isTaskRequired) as Task[]).filter((task) => isTaskRequired[task]);
  return {
    pendingTasks: union(previous?.pendingTasks, addedTasks),
    revision: (previous?.revision ?? 0) + (addedTasks.length > 0 ? 1 : 0),
  };
}
