import { createFunctions } from '../functions/src/create-functions';
import { createServerMediaStore } from './media/server-media-store';
import { getPorts } from './ports';
import { readPortOffset } from './tooling/environment';

const mediaStore = createServerMediaStore(getPorts(readPortOffset(0)).devServer, process.env.BACKLANE_LAN_HOST);

export const { sync, sendFeedback, moderateTarget, requestAccountDeletion, exportAccountData, purgeExpiredData } =
  createFunctions({ mediaStore });
