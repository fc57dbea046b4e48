import { object, string } from 'yup';

export const DEFAULT_FUNCTIONS_REGION = 'us-central1';

function createSettingSchema(name: string) {
  return string().required(`App setting ${name} was not set when the app was built`);
}

/** The values that app.config.ts embeds in `extra`. Anyone who has the app can read them. */
export const appSettingsSchema = object({
  firebase: object({
    projectId: createSettingSchema('FIREBASE_PROJECT_ID'),
    apiKey: createSettingSchema('FIREBASE_API_KEY'),
    appId: createSettingSchema('FIREBASE_APP_ID'),
  }),
  functionsRegion: string().default(DEFAULT_FUNCTIONS_REGION),
  sentryDsn: string(),
});
