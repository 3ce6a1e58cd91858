import Constants from 'expo-constants';
import { z } from 'zod';

const settingSchema = z.string().min(1);

const buildSettingsSchema = z.object({
  applicationId: settingSchema,
  contactEmail: settingSchema,
  firebaseOptions: z.object({
    apiKey: settingSchema,
    authDomain: settingSchema,
    projectId: settingSchema,
    appId: settingSchema,
  }),
});

/** Returns the settings that `app.config.ts` read from the environment of the build. */
export function readBuildSettings(): z.output<typeof buildSettingsSchema> {
  const result = buildSettingsSchema.safeParse(Constants.expoConfig?.extra ?? {});
  if (result.success) return result.data;
  const names = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new Error(`This build lacks ${names}. Fill in .env, run "npm run check:release" and build again.`);
}
