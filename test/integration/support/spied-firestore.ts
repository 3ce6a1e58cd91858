// Replaces `firebase/firestore` through `jest.mock`, because the SDK's own exports cannot be spied on.
const firestore = jest.requireActual('firebase/firestore');

module.exports = {
  ...firestore,
  runTransaction: jest.fn(firestore.runTransaction),
  getDocsFromServer: jest.fn(firestore.getDocsFromServer),
};
