import { type FailureCode, toFailure } from '@/services/failure';
import { MAX_OFFLINE_AREA_PLACES, MAX_PHOTO_MEGAPIXELS, MAX_PLACES_PER_DAY } from '@domain/limits';
import { formatNumber } from './format';

export const FAILURE_MESSAGES: Record<FailureCode, string> = {
  offline: 'Backlane can’t be reached. Check your connection and try again.',
  upload_failed: 'A photo didn’t upload.',
  daily_limit: `You can add ${MAX_PLACES_PER_DAY} places a day.`,
  rate_limited: 'That was a lot in a short time. Try again later.',
  signed_out: 'Sign in again to continue.',
  unknown: 'Something went wrong. Please try again.',
  permission_denied: 'That isn’t allowed for this account.',
  not_found: 'That is no longer available.',
  invalid_input: 'That wasn’t accepted. Check what you entered.',
  banned: 'Your account is suspended, so it can’t make changes.',
  place_unavailable: 'This place is no longer available.',
  user_unavailable: 'This person can’t be followed.',
  collection_missing: 'That collection has been deleted.',
  media_unavailable: 'This version of Backlane can’t upload photos yet.',
  photo_missing: 'A photo is no longer available. Remove it and add it again.',
  photo_unreadable: 'That file isn’t a photo we can read. Try another one.',
  photo_too_large: `That photo is too large. Choose one of up to ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
  camera_denied: 'Backlane isn’t allowed to use the camera.',
  library_denied: 'Backlane isn’t allowed to see your photos.',
  location_denied: 'Backlane isn’t allowed to use your location.',
  location_unavailable: 'We couldn’t find where you are. Check that location is on, then try again.',
  wrong_credentials: 'That email and password don’t match.',
  email_in_use: 'That email already has an account. Sign in instead.',
  email_mismatch: 'Check the email address. A link works only with the address it was sent to.',
  weak_password: 'Choose a stronger password.',
  account_disabled: 'This account is closed.',
  link_invalid: 'This link has expired or was already used. Ask for a new one.',
  handle_taken: 'That handle is taken. Try another.',
  area_too_large: `This area has more than ${formatNumber(MAX_OFFLINE_AREA_PLACES)} places. Zoom in to keep a smaller one.`,
  covers_missing: 'Some photos didn’t download.',
};

export function describeFailure(error: unknown): string {
  return FAILURE_MESSAGES[toFailure(error).code];
}
