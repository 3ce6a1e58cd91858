import { SAMPLE_PASSWORD } from '../../../dev/sample-data/sample-accounts';

export const SAMPLE_LOCAL = { email: 'local@example.com', password: SAMPLE_PASSWORD };
export const OLD_TOWN = { lat: -34.9062, lng: -56.2045 };
