import { getLocalDate, sessionResponseSchema } from '@tickover/domain';

import { createSampleList } from './sample-data';

export const TEST_LOGIN = { email: 'test@example.com', password: 'tickover-test' };

const CONFLICT_STATUS = 409;

function postJson(url: string, body: unknown, token?: string): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
}

async function assertSuccess(response: Response): Promise<void> {
  if (!response.ok) throw new Error(`${response.url} answered ${await response.text()}`);
}

/** Creates the test login with the sample list. An existing account is left as it is. */
export async function seedTestLogin(apiUrl: string): Promise<void> {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const signupResponse = await postJson(`${apiUrl}/auth/signup`, { ...TEST_LOGIN, timezone });
  if (signupResponse.status === CONFLICT_STATUS) return;
  await assertSuccess(signupResponse);

  const { token } = sessionResponseSchema.parse(await signupResponse.json());
  const sampleList = createSampleList(getLocalDate(Date.now()));
  await assertSuccess(await postJson(`${apiUrl}/sync`, sampleList, token));
}
