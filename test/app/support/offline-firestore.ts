import type * as Firestore from 'firebase/firestore';

/** The Firestore SDK with its network disabled for good. Its cache of unsent writes answers in place of the server. */
export function createOfflineFirestoreModule() {
  const sdk = jest.requireActual<typeof Firestore>('firebase/firestore');
  return {
    ...sdk,
    getFirestore(app) {
      const firestore = sdk.getFirestore(app);
      void sdk.disableNetwork(firestore);
      return firestore;
    },
    enableNetwork: async () => {},
    getDocFromServer: (reference) => sdk.getDocFromCache(reference).catch(() => ({ exists: () => false })),
    getDocsFromServer: sdk.getDocsFromCache,
    async getCountFromServer(source) {
      const { size } = await sdk.getDocsFromCache(source);
      return { data: () => ({ count: size }) };
    },
    onSnapshot: (source, options, onNext, onError) =>
      sdk.onSnapshot(
        source,
        options,
        (snapshot) => onNext(Object.assign(snapshot, { metadata: { fromCache: false, hasPendingWrites: false } })),
        onError,
      ),
  };
}
