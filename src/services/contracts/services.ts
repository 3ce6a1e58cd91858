import type { Camera } from '@domain/geo/camera';
import type { MediaStore } from '@domain/media-store';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';
import type { FileStore } from './file-store';
import type { MapViewProps } from './map-view';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface Mailer {
  sendSignInLink(email: string): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
}

/** Screens of the operating system. */
export interface SystemUi {
  shareText(message: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface AppSettings {
  /** Prefix of shared links, without a trailing slash: a place is `${linkOrigin}/place/${id}`. */
  linkOrigin: string;
  contactEmail: string;
  appVersion: string;
  /** Where the map opens when the user shares no position and picks no city. */
  defaultCamera: Camera;
}

/** Everything that differs between the release entry and the dev entry. */
export interface Services {
  firebase: FirebaseClients;
  MapView: ComponentType<MapViewProps>;
  /** Null until the operator supplies a store. The app then says that photos are unavailable. */
  mediaStore: MediaStore | null;
  mailer: Mailer;
  fileStore: FileStore;
  systemUi: SystemUi;
  settings: AppSettings;
}
