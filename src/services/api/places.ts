import { COLLECTIONS } from '@domain/documents';
import type { Page } from '@domain/page';
import { type Photo, photoSchema, type Place, placeSchema } from '@domain/schemas/place';
import { type Note, noteSchema } from '@domain/schemas/visit';
import { doc } from 'firebase/firestore';
import { sortBy } from 'lodash-es';
import type { FirebaseClients } from '../contracts/services';
import { fetchDocument, fetchDocuments, fetchPage, type Subscribe, watchDocument } from '../firebase/reads';
import { queryNotes, queryPhotos, queryPlacesByOwner } from '../queries/place-queries';

const NOTES_PAGE_SIZE = 5;

/** Owners and moderators can still read a deleted place; the app treats it as missing for everyone. */
const existingPlaceSchema = placeSchema.refine((place) => place.status !== 'deleted');

export function fetchPlace({ firestore }: FirebaseClients, placeId: string): Promise<Place | null> {
  return fetchDocument(doc(firestore, COLLECTIONS.places, placeId), existingPlaceSchema);
}

export function watchPlace({ firestore }: FirebaseClients, placeId: string): Subscribe<Place | null> {
  return watchDocument(doc(firestore, COLLECTIONS.places, placeId), existingPlaceSchema);
}

export async function fetchPhotos({ firestore }: FirebaseClients, placeId: string): Promise<Photo[]> {
  return sortBy(await fetchDocuments(queryPhotos(firestore, placeId), photoSchema), 'order');
}

export function fetchNotes({ firestore }: FirebaseClients, placeId: string): Promise<Page<Note>> {
  return fetchPage(queryNotes(firestore, placeId), noteSchema, NOTES_PAGE_SIZE);
}

export function fetchPlacesByOwner(
  { firestore }: FirebaseClients,
  ownerId: string,
  { includesHidden, pageSize }: { includesHidden: boolean; pageSize?: number },
): Promise<Page<Place>> {
  return fetchPage(queryPlacesByOwner(firestore, ownerId, includesHidden), placeSchema, pageSize);
}
