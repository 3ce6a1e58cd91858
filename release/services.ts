import { GoogleMapView } from '@/components/map/google-map-view';
import type { Services } from '@/services/contracts/services';
import { documentFileStore } from '@/services/device/document-file-store';
import { phoneSystemUi } from '@/services/device/hand-off';
import { getIdToken } from '@/services/firebase/auth';
import { createFirebaseClients } from '@/services/firebase/clients';
import { createFirebaseMailer } from '@/services/firebase/mailer';
import { createMmkvPersistence } from '@/services/firebase/mmkv-persistence';
import { ZOOM_LEVELS } from '@domain/geo/camera';
import Constants from 'expo-constants';
import { readBuildSettings } from './build-settings';
import { createOperatorMediaStore } from './operator-media-store';

export function createReleaseServices(): Services {
  const { firebaseOptions, applicationId, contactEmail } = readBuildSettings();
  const firebase = createFirebaseClients(firebaseOptions, createMmkvPersistence());
  const linkOrigin = `https://${firebaseOptions.authDomain}`;
  return {
    firebase,
    MapView: GoogleMapView,
    mediaStore: createOperatorMediaStore?.(() => getIdToken(firebase)) ?? null,
    mailer: createFirebaseMailer(firebase.auth, linkOrigin, applicationId),
    fileStore: documentFileStore,
    systemUi: phoneSystemUi,
    settings: {
      linkOrigin,
      contactEmail,
      appVersion: Constants.expoConfig?.version ?? '',
      defaultCamera: { lat: 30, lng: 0, zoom: ZOOM_LEVELS.world },
    },
  };
}
