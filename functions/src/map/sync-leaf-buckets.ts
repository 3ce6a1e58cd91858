import { getQuadkey } from '@domain/geo/tiles';
import { decodeCell } from '@domain/map/cell-codec';
import { LEAF_BUCKET_LEVEL, listAncestorCellIds, replaceLeafBucket } from '@domain/map/cells';
import { createPin, type Pin } from '@domain/map/pin';
import { compact } from 'lodash-es';
import type { Context } from '../context';
import { getCollection, readDocumentsById } from '../lib/collections';
import { repeatUntilStable } from '../lib/reconcile';
import { WritePlan } from '../lib/write-plan';
import { parsePlace } from '../places/place-state';
import { createCellDocument } from './cell-document';

async function readBucketPins(context: Context, bucketKey: string): Promise<Pin[]> {
  const places = await getCollection(context, 'places')
    .where('tileKeys.bucket', '==', bucketKey)
    .where('status', '==', 'published')
    .get();
  const pins = compact(places.docs.map(parsePlace)).map(createPin);
  // A moved place keeps its old `tileKeys` until its own trigger has run.
  return pins.filter((pin) => getQuadkey(pin, LEAF_BUCKET_LEVEL) === bucketKey);
}

/** Each cell is a separate commit, so a conflict on a coarse cell keeps the progress made below it. */
async function writeChangedCells(context: Context, bucketKey: string): Promise<string[]> {
  const snapshots = await readDocumentsById(context, 'mapCells', listAncestorCellIds(bucketKey));
  const storedCells = snapshots.map((snapshot) => (snapshot.exists ? decodeCell(snapshot.get('content')) : {}));
  const cells = replaceLeafBucket(bucketKey, await readBucketPins(context, bucketKey), storedCells);
  const writtenPaths: string[] = [];
  for (const [index, cell] of cells.entries()) {
    const plan = new WritePlan(context.firestore);
    plan.replaceDocument(snapshots[index], createCellDocument(cell));
    writtenPaths.push(...(await plan.commit()));
  }
  return writtenPaths;
}

/** Makes every cell above each of `bucketKeys` agree with the published places in that bucket. */
export async function syncLeafBuckets(context: Context, bucketKeys: string[]): Promise<void> {
  for (const bucketKey of bucketKeys) await repeatUntilStable(() => writeChangedCells(context, bucketKey));
}
