import Constants from 'expo-constants';
import * as v from 'valibot';

/** The values of app.config.ts that the app reads. A build without them fails at launch. */
export const appConfig = v.parse(
  v.object({
    version: v.string(),
    extra: v.object({ productId: v.string(), supportAddress: v.string(), privacyUrl: v.string() }),
  }),
  Constants.expoConfig,
);
