import type { DocumentReference } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { getServerData } from './collections';
import { runOperations } from './paging';
import type { TaskQueue } from './pending-tasks';
import { reconcileDocuments } from './reconcile';

/** Runs the tasks that a marker lists, and then replaces the marker with the result of `clearTasks`. */
export async function runPendingTasks<Task extends string, Marker extends TaskQueue<Task>>(
  context: Context,
  markerReference: DocumentReference,
  handlers: Record<Task, (marker: Marker) => Promise<unknown>>,
  clearTasks: (marker: Marker) => Marker | null,
): Promise<void> {
  const marker = getServerData<Marker>(await markerReference.get());
  if (!marker || marker.pendingTasks.length === 0) return;
  await runOperations(marker.pendingTasks.map((task) => () => handlers[task](marker)));
  await reconcileDocuments(context, async (plan) => {
    const snapshot = await markerReference.get();
    const latestMarker = getServerData<Marker>(snapshot);
    if (latestMarker?.revision === marker.revision) plan.replaceDocument(snapshot, clearTasks(latestMarker));
  });
}
