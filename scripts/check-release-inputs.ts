import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const keySchema = z.string('is not set').regex(/^\S+$/, 'is not set');

const environmentSchema = z.object({
  APPLICATION_ID: keySchema.pipe(
    z.string().regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'is not an id such as com.example.backlane'),
  ),
  BUILD_NUMBER: keySchema.pipe(z.string().regex(/^[1-9]\d*$/, 'is not a positive integer')),
  FIREBASE_API_KEY: keySchema,
  FIREBASE_PROJECT_ID: keySchema,
  FIREBASE_APP_ID: keySchema,
  FIREBASE_AUTH_DOMAIN: keySchema.pipe(z.hostname('is not a host name such as PROJECT_ID.firebaseapp.com')),
  GOOGLE_MAPS_IOS_KEY: keySchema,
  GOOGLE_MAPS_ANDROID_KEY: keySchema,
  CONTACT_EMAIL: keySchema.pipe(z.email('is not an email address')),
});

export const MEDIA_STORE_PATHS = ['release/operator-media-store.ts', 'functions/src/operator-media-store.ts'];

/** The files are read as text, because the app's store imports native modules that Node cannot load. */
const NULL_MEDIA_STORE = /export const \w*OperatorMediaStore\b[^=]*=\s*null\b/i;

/** Returns one line for each setting or media store that a release still lacks. */
export function listReleaseProblems(environment: Record<string, string | undefined>, rootDirectory: string): string[] {
  const issues = environmentSchema.safeParse(environment).error?.issues ?? [];
  const nullStorePaths = MEDIA_STORE_PATHS.filter((storePath) =>
    NULL_MEDIA_STORE.test(readFileSync(path.join(rootDirectory, storePath), 'utf8')),
  );
  return [
    ...issues.map((issue) => `${issue.path.join()} ${issue.message}.`),
    ...nullStorePaths.map((storePath) => `${storePath} exports null instead of a media store.`),
  ];
}
