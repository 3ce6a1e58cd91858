import { feedbackRequestSchema } from './feedback';

const REQUEST = {
  id: '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b',
  text: 'The map is lovely.',
  screenshotUrl: null,
  appVersion: '1.0.0',
};

describe('feedbackRequestSchema', () => {
  it('accepts a request without a screenshot', () => {
    expect(feedbackRequestSchema.parse(REQUEST)).toEqual(REQUEST);
  });

  it('does not count padding toward the minimum length', () => {
    const { error } = feedbackRequestSchema.safeParse({ ...REQUEST, text: 'Hi'.padEnd(20) });
    expect(error?.issues).toMatchObject([{ path: ['text'], message: 'Use at least 10 characters.' }]);
  });
});
