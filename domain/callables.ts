import type { FeedbackRequest } from './schemas/feedback';
import type { ModerationRequest } from './schemas/moderation';

/** Request and response of each callable function, by its deployed name. */
export interface Callables {
  /** Open to guests. Fails with "resource-exhausted" past the rate limit. */
  sendFeedback: { request: FeedbackRequest; response: null };
  moderateTarget: { request: ModerationRequest; response: null };
  requestAccountDeletion: { request: null; response: null };
  /** The response is JSON-serializable, with times as ISO 8601 strings. */
  exportAccountData: { request: null; response: Record<string, unknown> };
}
