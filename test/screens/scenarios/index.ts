import * as account from './account';
import * as edgeCases from './edge-cases';
import * as guest from './guest';

export const SCENARIOS = Object.entries({ ...guest, ...account, ...edgeCases });
