import { encodePhoto, ENCODING_TARGETS } from '@/services/device/photo-encoding';
import type { PickedPhoto } from '@/services/device/photo-picker';
import { Failure } from '@/services/failure';
import { callFunction } from '@/services/firebase/callables';
import { uploadStoredFile } from '@/services/media-upload';
import { getFileDirectory } from '@/services/storage/paths';
import type { AccountScope } from '../account/account-scope';
import { EMPTY_FEEDBACK_DRAFT } from '../account/local-state';
import { assertOnline } from '../core/connectivity';

export async function removeScreenshot({ feedbackDraft, services, userId }: AccountScope): Promise<void> {
  feedbackDraft.setState({ id: null, screenshot: null });
  await services.fileStore.removeDirectory(getFileDirectory(userId, 'feedback'));
}

export async function attachScreenshot(scope: AccountScope, photo: PickedPhoto): Promise<void> {
  const { uri } = await encodePhoto(photo, ENCODING_TARGETS.full);
  const path = `${getFileDirectory(scope.userId, 'feedback')}/${scope.createId()}.jpg`;
  await scope.services.fileStore.saveFile(path, uri);
  scope.feedbackDraft.setState({ id: null, screenshot: { path, url: null } });
}

async function uploadScreenshot({ feedbackDraft, services }: AccountScope): Promise<string | null> {
  const { screenshot } = feedbackDraft.getState();
  if (!screenshot) return null;
  const url = screenshot.url ?? (await uploadStoredFile(services, screenshot.path));
  feedbackDraft.setState({ screenshot: { ...screenshot, url } });
  return url;
}

/** Sends the feedback draft and clears it. A failure leaves the draft as it is. */
export async function sendFeedback(scope: AccountScope): Promise<void> {
  const { feedbackDraft, services } = scope;
  assertOnline(scope.connectivity);
  const id = feedbackDraft.getState().id ?? scope.createId();
  feedbackDraft.setState({ id });
  const screenshotUrl = await uploadScreenshot(scope);
  // After an account switch the call would carry the other account's credentials.
  if (scope.signal.aborted) throw new Failure('signed_out');
  const { text } = feedbackDraft.getState();
  await callFunction(services.firebase, 'sendFeedback', {
    id,
    text,
    screenshotUrl,
    appVersion: services.settings.appVersion,
  });
  feedbackDraft.setState(EMPTY_FEEDBACK_DRAFT);
  await removeScreenshot(scope);
}
