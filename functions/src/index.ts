import { createFunctions } from './create-functions';
import { operatorMediaStore } from './operator-media-store';

export const { sync, sendFeedback, moderateTarget, requestAccountDeletion, exportAccountData, purgeExpiredData } =
  createFunctions({ mediaStore: operatorMediaStore });
