import { fetchCommittedPhotos } from '@/services/api/place-media';
import type { FirebaseClients } from '@/services/contracts/services';
import { Failure } from '@/services/failure';
import { assertSignedInAs } from '@/services/firebase/auth';
import type { OperationOf } from '@/services/outbox/operation';
import { createOperationSender, type SendOperation } from '@/services/outbox/send-operation';
import { isLocalPath } from '@domain/drafts';
import { difference } from 'lodash-es';
import { listPhotoFiles, type PhotoUploads } from './photo-uploads';
import type { ScopeContext } from './scope-context';

/** An edit can name a photo that another device has removed since, whose file the server has deleted. */
async function assertKeptPhotosExist(
  firebase: FirebaseClients,
  { id, submission }: OperationOf<'place'>,
): Promise<void> {
  const keptUrls = listPhotoFiles(submission).filter((file) => !isLocalPath(file));
  if (keptUrls.length === 0) return;
  const photos = await fetchCommittedPhotos(firebase, id);
  if (photos && difference(keptUrls, listPhotoFiles({ photos })).length > 0) throw new Failure('photo_missing');
}

/** Returns a sender that uploads the photos of a place before it writes the place. */
export function createUploadingSender({ services, userId }: ScopeContext, uploads: PhotoUploads): SendOperation {
  const sendOperation = createOperationSender(services.firebase, userId);
  return async (operation, signal) => {
    if (operation.kind !== 'place') return sendOperation(operation, signal);
    // At start-up the scope opens before Firebase Auth has confirmed its user.
    await assertSignedInAs(services.firebase, userId);
    await uploads.uploadPhotos(operation.id, operation.submission, signal);
    if (signal.aborted) return;
    await assertKeptPhotosExist(services.firebase, operation);
    return sendOperation({ ...operation, submission: uploads.resolveUrls(operation.id, operation.submission) }, signal);
  };
}
