import { placeFormSchema } from '@domain/schemas/draft';
import { submitNewPlace, VALID_DRAFT_VALUES } from '../../../test/support/place-drafts';
import { SimulatedPhone } from '../../../test/support/simulation/simulated-phone';

jest.mock('firebase/firestore', () => jest.requireActual('../../../test/support/simulation/fake-firestore'));

async function publishPlace() {
  const phone = new SimulatedPhone();
  const placeId = submitNewPlace(phone.scope);
  await phone.answerRequests();
  return { phone, placeId, getChange: () => phone.scope.ownPlaceChanges.get(placeId) };
}

beforeEach(() => jest.useFakeTimers());

test('a new place that is sent is not counted before the map cells update', async () => {
  const { getChange } = await publishPlace();
  expect(getChange()).toMatchObject({ isSent: true, countedPlace: null });
});

test('a new place that is sent is counted once the map cells update', async () => {
  const { phone, placeId, getChange } = await publishPlace();
  phone.scope.cellSubscriptions.watchCells(['2']);
  phone.connection.sendSnapshots();
  expect(getChange().countedPlace).toMatchObject({ id: placeId });
});

test('a place with an unsent move is counted at its previous position', async () => {
  const { phone, placeId, getChange } = await publishPlace();
  const position = { lat: 1, lng: 2 };
  phone.scope.drafts.submitDraft(
    { id: placeId, isNew: false },
    placeFormSchema.parse({ ...VALID_DRAFT_VALUES, position }),
  );
  expect(getChange()).toMatchObject({ place: position, countedPlace: VALID_DRAFT_VALUES.position });
});

test('a sent change expires within a minute', async () => {
  const { getChange } = await publishPlace();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getChange()).toBeUndefined();
});
