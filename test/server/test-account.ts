import { randomUUID } from 'node:crypto';

import {
  type ApiErrorBody,
  type GroupRow,
  INITIAL_CURSOR,
  type Profile,
  type PullResponse,
  type SessionResponse,
  type SignupRequest,
  type TaskRow,
} from '@tickover/domain';

export const TEST_PASSWORD = 'correct horse battery';

export interface ApiResponse<Body = ApiErrorBody> {
  status: number;
  headers: Headers;
  body: Body;
}

export interface RequestOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent unchanged, with the JSON content type. */
  rawBody?: string | Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
}

export interface TestAccount {
  email: string;
  token: string;
  profile: Profile;
  /** `route` is a method and a path, such as `POST /export`. */
  send: <Body = ApiErrorBody>(route: string, body?: unknown) => Promise<ApiResponse<Body>>;
  /** Throws unless the server accepts the push. */
  push: (body: Record<string, unknown>) => Promise<void>;
  pull: (cursor?: string) => Promise<PullResponse>;
  /** Pulls every page from the initial cursor. */
  pullAll: () => Promise<{ tasks: TaskRow[]; groups: GroupRow[]; cursor: string }>;
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

export async function sendRequest<Body = ApiErrorBody>(
  serverUrl: string,
  route: string,
  { token, body, rawBody = JSON.stringify(body), headers }: RequestOptions = {},
): Promise<ApiResponse<Body>> {
  const [method, path] = route.split(' ');
  const response = await fetch(serverUrl + path, {
    method,
    body: rawBody,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(rawBody && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const responseBody: Body = JSON.parse(await response.text());
  return { status: response.status, headers: response.headers, body: responseBody };
}

function getSuccessBody<Body>({ status, body }: ApiResponse<Body>): Body {
  if (status !== 200)
    throw new Error(`Expected status 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Signs up with `TEST_PASSWORD` and, unless `fields` has one, a new email address. */
export async function signUpAccount(
  serverUrl: string,
  fields: Partial<SignupRequest> = {},
): Promise<TestAccount> {
  const { token, profile } = getSuccessBody(
    await sendRequest<SessionResponse>(serverUrl, 'POST /auth/signup', {
      body: { email: createEmailAddress(), password: TEST_PASSWORD, ...fields },
    }),
  );
  const send: TestAccount['send'] = (route, body) => sendRequest(serverUrl, route, { token, body });
  const pull = async (cursor = INITIAL_CURSOR): Promise<PullResponse> =>
    getSuccessBody(await send<PullResponse>(`GET /sync?since=${cursor}`));

  return {
    email: profile.email,
    token,
    profile,
    send,
    pull,
    async push(body) {
      getSuccessBody(await send('POST /sync', body));
    },
    async pullAll() {
      let page = await pull();
      const pages = [page];
      while (page.hasMore) {
        page = await pull(page.cursor);
        pages.push(page);
      }
      return {
        tasks: pages.flatMap(({ tasks }) => tasks),
        groups: pages.flatMap(({ groups }) => groups),
        cursor: page.cursor,
      };
    },
  };
}
