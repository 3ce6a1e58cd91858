import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD, type SampleAccount } from './sample-accounts';

export interface TestLogin extends SampleAccount {
  password: string;
}

export const TEST_LOGINS: TestLogin[] = SAMPLE_ACCOUNTS.map((account) => ({ ...account, password: SAMPLE_PASSWORD }));
