import type { Services } from '@/services/contracts/services';
import { browserLocalPersistence } from 'firebase/auth';
import { createBrowserMapView } from '../map/browser-map-view';
import { createHttpMediaStore } from '../media/http-media-store';
import './browser.css';
import { createCommonServices, locateDevMachine } from './common-services';
import { indexedDbFileStore } from './indexed-db-file-store';

export function createDevServices(): Services {
  const machine = locateDevMachine(location.host);
  // The functions accept media URLs under this origin only.
  const devServerOrigin = `http://localhost:${machine.ports.devServer}`;
  const commonServices = createCommonServices(machine, browserLocalPersistence);
  return {
    ...commonServices,
    MapView: createBrowserMapView(devServerOrigin),
    mediaStore: createHttpMediaStore(devServerOrigin, () => commonServices.firebase.auth.currentUser?.uid),
    fileStore: indexedDbFileStore,
    systemUi: {
      shareText: async (message) => alert(`A phone opens its share sheet with:\n\n${message}`),
      openAppSettings: async () => alert('A phone opens its Settings. In a browser, use the site settings.'),
    },
  };
}
