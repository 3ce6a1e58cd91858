import fc from 'fast-check';
import { times } from 'lodash-es';
import { VALID_DRAFT_VALUES } from '../../test/support/place-drafts';
import { createDraftValues, EMPTY_DRAFT_VALUES, matchesSubmission } from '../drafts';
import { type DraftValues, placeFormSchema, placeSubmissionSchema } from './draft';
import { MOODS } from './place';

const parseForm = (values: Partial<DraftValues>) => placeFormSchema.safeParse({ ...VALID_DRAFT_VALUES, ...values });
const listInvalidFields = (values: Partial<DraftValues>) => parseForm(values).error?.issues.map(({ path }) => path[0]);

const characterArbitrary = fc.constantFrom(...'abcdeJİßŁ横🌳 \n\t#,\u0001\u00A0\u0301\u030C\u200B\u200D');
const createTextArbitrary = (minLength: number) => fc.string({ unit: characterArbitrary, minLength });
const submissionArbitrary = fc
  .record({
    title: createTextArbitrary(5),
    story: createTextArbitrary(30),
    tagText: createTextArbitrary(0),
    city: createTextArbitrary(0),
    moods: fc.subarray([...MOODS], { maxLength: 2 }),
  })
  .map((values) => parseForm(values).data)
  .filter(Boolean);

test('an empty form reports each required field', () => {
  expect(listInvalidFields(EMPTY_DRAFT_VALUES).sort()).toEqual(['category', 'photos', 'position', 'story', 'title']);
});

test.each([
  ['story', { story: 'Ten chars.' }],
  ['title', { title: ' a ' }],
  ['position', { position: { lat: 86, lng: 0 } }],
  ['photos', { photos: times(6, () => VALID_DRAFT_VALUES.photos[0]) }],
  ['tagText', { moods: ['quiet', 'cosy'], tagText: 'a, b, c, d' }],
])('an invalid %s is reported under its own field', (field, values) => {
  expect(listInvalidFields(values)).toEqual([field]);
});

test('tags are split, lowercased and merged with the moods', () => {
  const { data } = parseForm({ moods: ['quiet'], tagText: '#Sunset #quiet, street art;、猫' });
  expect(data.content.tags).toEqual(['quiet', 'sunset', 'street art', '猫']);
});

test('a tag of invisible characters is ignored', () => {
  expect(parseForm({ tagText: 'sunset, \u200B' }).data.content.tags).toEqual(['sunset']);
});

test('a stored submission reads back unchanged', () => {
  const property = fc.property(submissionArbitrary, (submission) => {
    expect(placeSubmissionSchema.parse(JSON.parse(JSON.stringify(submission)))).toEqual(submission);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a submission that returns as a draft submits the same place again', () => {
  const property = fc.property(submissionArbitrary, (submission) => {
    expect(matchesSubmission(createDraftValues(submission), submission)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
