import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

export const START_TIME = Date.parse('2027-01-12T08:00:00.000Z');

interface TestContext {
  /** Available inside tests and hooks. */
  readonly server: TestServer;
  /** The server's clock. Each test starts at `START_TIME`. */
  now: number;
}

/** Registers the Jest hooks that run one server for the calling test file. */
export function setUpTestServer(options: TestServerOptions = {}): TestContext {
  let server: TestServer;
  const context = {
    now: START_TIME,
    get server() {
      return server;
    },
  };

  beforeAll(async () => {
    server = await startTestServer({ getNow: () => context.now, ...options });
  });
  beforeEach(() => {
    context.now = START_TIME;
  });
  afterAll(() => server?.close());
  return context;
}
