const FIRST_PORT = Number(process.env.E2E_PORT ?? 4310);

/** Every test resets its database, so each Playwright worker has a server of its own. */
export const WORKER_COUNT = Number(process.env.E2E_WORKER_COUNT ?? 2);

export function getServerUrl(workerIndex: number): string {
  return `http://127.0.0.1:${FIRST_PORT + workerIndex}`;
}

export const SERVER_URL = getServerUrl(Number(process.env.TEST_PARALLEL_INDEX ?? 0));
