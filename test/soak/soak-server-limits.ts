import { gzipSync } from 'node:zlib';

import {
  MAX_GROUP_COUNT,
  MAX_NOTES_LENGTH,
  MAX_PUSH_BYTES,
  MAX_TASK_COUNT,
} from '@tickover/domain';

import { MAX_HEAP_MB } from '@/bench/server/server-process';
import { MAX_PUSH_VALUE_COUNT } from '@/server/src/sync/parse-push-body';

import { buildGroup, buildTask, buildTasks } from '../builders/rows';
import { startSmtpListener } from '../server/smtp-listener';
import {
  type ApiResponse,
  sendRequest,
  signUpAccount,
  type TestAccount,
} from '../server/test-account';
import { type LimitCheck, runLimitChecks } from './limit-check';
import { startServerInstance } from './server-instance';
import { startTemporaryCluster } from './temporary-cluster';

/** Rows that fill a push of `MAX_TASK_COUNT` tasks to just below `MAX_PUSH_BYTES`. */
const FULL_PUSH_NOTES_LENGTH = 500;
const CONCURRENT_REQUEST_COUNT = 5;

function describeResponse({ status, body }: ApiResponse): string {
  return status === 200 ? 'accepted' : body.code;
}

function createFullBody(byteCount: number): string {
  const tasks = buildTasks(MAX_TASK_COUNT, { notes: 'n'.repeat(FULL_PUSH_NOTES_LENGTH) });
  return JSON.stringify({ tasks }).padEnd(byteCount);
}

/** One character outside Latin-1 doubles the memory of a string. */
function createLongNotesBody(): string {
  const notes = 'n'.repeat(MAX_NOTES_LENGTH - 1) + '€';
  const taskByteCount = Buffer.byteLength(JSON.stringify(buildTask({ notes })));
  // The margin is for the owner IDs that the server adds, which count towards an export's limit.
  const taskCount = Math.floor(MAX_PUSH_BYTES / taskByteCount) - 10;
  return JSON.stringify({ tasks: buildTasks(taskCount, { notes }) });
}

function createGroupsBody(groupCount: number): string {
  const groups = Array.from({ length: groupCount }, (_, index) => buildGroup({ name: `${index}` }));
  return JSON.stringify({ groups });
}

function checkConcurrently({ input, expectedResult, getResult }: LimitCheck): LimitCheck {
  return {
    input: `${input}, ${CONCURRENT_REQUEST_COUNT} at once`,
    expectedResult,
    async getResult() {
      const results = await Promise.all(
        Array.from({ length: CONCURRENT_REQUEST_COUNT }, getResult),
      );
      return [...new Set(results)].join(', ');
    },
  };
}

function listChecks(serverUrl: string, [account, otherAccount]: TestAccount[]): LimitCheck[] {
  const checkPush = (
    input: string,
    expectedResult: string,
    createBody: () => string,
    { token } = account,
  ): LimitCheck => ({
    input: `Push: ${input}`,
    expectedResult,
    getResult: async () =>
      describeResponse(
        await sendRequest(serverUrl, 'POST /sync', {
          token,
          rawBody: gzipSync(createBody(), { level: 1 }),
          headers: { 'content-encoding': 'gzip' },
        }),
      ),
  });
  const checkExport = (input: string, format: string, { send, email } = account): LimitCheck => ({
    input: `Export as ${format}: ${input}`,
    expectedResult: 'accepted',
    getResult: async () => describeResponse(await send('POST /export', { format, to: email })),
  });

  const longNotesBody = createLongNotesBody();

  return [
    checkPush('48 MB and 1 byte', 'payload_too_large', () => createFullBody(MAX_PUSH_BYTES + 1)),
    checkPush('50,001 tasks', 'limit_exceeded', () =>
      JSON.stringify({ tasks: buildTasks(MAX_TASK_COUNT + 1) }),
    ),
    checkPush('48 MB with 50,000 tasks', 'accepted', () => createFullBody(MAX_PUSH_BYTES)),
    checkPush('task 50,001', 'limit_exceeded', () => JSON.stringify({ tasks: [buildTask()] })),
    checkPush('501 groups', 'limit_exceeded', () => createGroupsBody(MAX_GROUP_COUNT + 1)),
    checkPush('500 groups', 'accepted', () => createGroupsBody(MAX_GROUP_COUNT)),
    checkConcurrently(
      checkPush('48 MB of the longest notes', 'accepted', () => longNotesBody, otherAccount),
    ),
    checkConcurrently(checkExport('50,000 tasks', 'csv')),
    checkExport('50,000 tasks', 'html'),
    checkConcurrently(checkExport('the longest notes', 'html', otherAccount)),
    checkPush(
      '48 MB of empty rows',
      'payload_too_large',
      () => `{"tasks":[${'{},'.repeat(MAX_PUSH_BYTES / 3 - 5)}{}]}`,
    ),
    checkPush('48 MB of nested arrays', 'payload_too_large', () =>
      '['.repeat(MAX_PUSH_BYTES / 2).padEnd(MAX_PUSH_BYTES, ']'),
    ),
    checkPush('empty rows just within the value limit', 'invalid_request', () =>
      JSON.stringify({ tasks: Array(MAX_PUSH_VALUE_COUNT / 2 - 1).fill({}) }),
    ),
    {
      input: 'Pull of the 50,000 tasks',
      expectedResult: `${MAX_TASK_COUNT} tasks`,
      getResult: async () => `${(await account.pullAll()).tasks.length} tasks`,
    },
  ];
}

/** Sends input at and past the size limits to a server process that has a heap cap. */
export async function soakServerLimits(): Promise<void> {
  const cluster = await startTemporaryCluster();
  const smtp = await startSmtpListener();
  const instance = await startServerInstance({ databaseUrl: cluster.url, smtpUrl: smtp.url });
  const accounts = [await signUpAccount(instance.url), await signUpAccount(instance.url)];

  await runLimitChecks(
    `Server limits, with a heap of ${MAX_HEAP_MB} MB`,
    listChecks(instance.url, accounts),
  );
  await instance.stop();
  await smtp.close();
}
