import { COLLECTIONS } from '@domain/documents';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import type { FirebaseClients } from '../contracts/services';

/** Firestore exposes its connection state only through snapshot metadata, so this listens to a missing document. */
export function watchReachability(
  { firestore }: FirebaseClients,
  onChange: (isReachable: boolean) => void,
): () => void {
  return onSnapshot(
    doc(firestore, COLLECTIONS.mapCells, 'connection-probe'),
    { includeMetadataChanges: true },
    (snapshot) => onChange(!snapshot.metadata.fromCache),
    // An error is a reply from the server.
    () => onChange(true),
  );
}

/** On phones the SDK does not observe the network, and would otherwise back off for up to a minute after it returns. */
export function setNetworkEnabled({ firestore }: FirebaseClients, isEnabled: boolean): Promise<void> {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}
