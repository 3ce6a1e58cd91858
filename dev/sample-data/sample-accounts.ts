import type { User } from '@domain/schemas/user';

export interface SampleAccount extends Pick<User, 'id' | 'handle' | 'displayName' | 'bio' | 'role'> {
  email: string;
}

export const SAMPLE_PASSWORD = 'backlane-sample';

export const SAMPLE_ACCOUNTS = [
  {
    id: 'sample-local',
    email: 'local@example.com',
    handle: 'sample_local',
    displayName: 'Sample Local',
    role: 'user',
    bio: 'A sample account, not a real person. Shares Montevideo’s sunsets, markets and corner bars.',
  },
  {
    id: 'sample-traveller',
    email: 'traveller@example.com',
    handle: 'sample_traveller',
    displayName: 'Sample Traveller',
    role: 'user',
    bio: 'A sample account, not a real person. Collects side streets and small cafés in big cities.',
  },
  {
    id: 'sample-walker',
    email: 'walker@example.com',
    handle: 'sample_walker',
    displayName: 'Sample Walker',
    role: 'user',
    bio: 'A sample account, not a real person. Crosses Montevideo on foot, from park to park.',
  },
  {
    id: 'sample-historian',
    email: 'historian@example.com',
    handle: 'sample_historian',
    displayName: 'Sample Historian',
    role: 'user',
    bio: 'A sample account, not a real person. Stops to read every plaque.',
  },
  {
    id: 'sample-rambler',
    email: 'rambler@example.com',
    handle: 'sample_rambler',
    displayName: 'Sample Rambler',
    role: 'user',
    bio: 'A sample account, not a real person. Starts where the road ends.',
  },
  {
    id: 'sample-moderator',
    email: 'moderator@example.com',
    handle: 'sample_moderator',
    displayName: 'Sample Moderator',
    role: 'moderator',
    bio: 'A sample account, not a real person. Reviews reports.',
  },
] as const satisfies SampleAccount[];

export type SampleAccountId = (typeof SAMPLE_ACCOUNTS)[number]['id'];
