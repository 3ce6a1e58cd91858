export const USER_ID = 'ana';
export const CREDENTIALS = { email: 'ana@example.com', password: 'correct horse' };

const CLAIMS = Buffer.from(JSON.stringify({ sub: USER_ID, iat: 0, exp: 3600 })).toString('base64url');
export const ID_TOKEN = `header.${CLAIMS}.signature`;

const SESSION = { localId: USER_ID, idToken: ID_TOKEN, refreshToken: 'refresh-token', expiresIn: '3600' };
const RESPONSES = {
  'accounts:signInWithPassword': SESSION,
  'accounts:signInWithEmailLink': SESSION,
  'accounts:lookup': { users: [{ localId: USER_ID, email: CREDENTIALS.email }] },
  'accounts:sendOobCode': {},
};

function getMethodName(url: string) {
  return new URL(url).pathname.split('/').at(-1);
}

/** A `fetch` that answers Firebase Auth's REST API from memory and fails any other request as if offline. */
export async function fetchFromAuthServer(url: string) {
  const body = RESPONSES[getMethodName(url)];
  if (!body) throw new TypeError(`No mock response for ${url}.`);
  return { ok: true, json: async () => body };
}

export function listAuthRequests(methodName: keyof typeof RESPONSES) {
  const calls = jest.mocked(fetch).mock.calls.filter(([url]) => getMethodName(String(url)) === methodName);
  return calls.map(([, init]) => JSON.parse(String(init.body)));
}

/** `message` is an error code of the REST API. */
export function refuseNextAuthRequest(message: string) {
  jest.mocked(fetch).mockResolvedValueOnce({ ok: false, json: async () => ({ error: { message } }) });
}
