import { GoogleMapView } from '@/components/map/google-map-view';
import type { Services } from '@/services/contracts/services';
import { documentFileStore } from '@/services/device/document-file-store';
import { phoneSystemUi } from '@/services/device/hand-off';
import { createMmkvPersistence } from '@/services/firebase/mmkv-persistence';
import Constants from 'expo-constants';
import { localMediaStore } from '../media/local-media-store';
import { createCommonServices, locateDevMachine } from './common-services';

export function createDevServices(): Services {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing: load the dev entry from `npm run dev:phone`.');
  return {
    ...createCommonServices(locateDevMachine(hostUri), createMmkvPersistence()),
    MapView: GoogleMapView,
    mediaStore: localMediaStore,
    fileStore: documentFileStore,
    systemUi: phoneSystemUi,
  };
}
