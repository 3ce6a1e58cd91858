import { createHttpMediaStore } from '../media/http-media-store';
import { createSampleDocuments } from './sample-documents';

const ORIGIN = 'http://localhost:8082';
const documents = createSampleDocuments(ORIGIN);
const paths = new Set(documents.map(({ path }) => path));

test('the documents are the same on every call', () => {
  expect(createSampleDocuments(ORIGIN)).toEqual(documents);
});

test('every document has its own path', () => {
  expect(paths.size).toBe(documents.length);
});

test('every placeId refers to a sample place', () => {
  expect(documents.filter(({ data }) => data.placeId && !paths.has(`places/${data.placeId}`))).toEqual([]);
});

test('every photo URL lies in the dev media store', () => {
  const mediaStore = createHttpMediaStore(ORIGIN);
  const photos = documents.filter(({ path }) => path.startsWith('photos/'));
  const urls = photos.flatMap(({ data }) => [String(data.url), String(data.thumbnailUrl)]);
  expect(urls.filter((url) => !mediaStore.containsUrl(url))).toEqual([]);
});
