import { EXPO_CONFIG } from './expo-config';

export const LINK_ORIGIN = `https://${EXPO_CONFIG.extra.firebaseOptions.authDomain}`;
export const ACTION_LINK = `${LINK_ORIGIN}/__/auth/action?apiKey=test-key&mode=signIn&oobCode=one-time_code&lang=en`;

/** Firebase wraps the action link in this form when the link is meant to open an app. */
export const EMAIL_LINK = `${LINK_ORIGIN}/__/auth/links?link=${encodeURIComponent(ACTION_LINK)}`;
