import { execFile } from 'node:child_process';
import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './server-process.js';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';
const runProgram = promisify(execFile);

export type PrivateCluster = Awaited<ReturnType<typeof createPrivateCluster>>;

/** On Debian, pg_config may belong to a client library whose version has no server installed. */
async function findBinaryDirectory(): Promise<string> {
  const versions = await readdir(DEBIAN_DIRECTORY).catch(() => []);
  if (versions.length > 0) return join(DEBIAN_DIRECTORY, String(Math.max(...versions.map(Number))), 'bin');
  return (await runProgram('pg_config', ['--bindir'])).stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getUnprivilegedUser(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const readId = async (flag: string) => Number((await runProgram('id', [flag, 'nobody'])).stdout);
  return { uid: await readId('-u'), gid: await readId('-g') };
}

/** Starts a PostgreSQL cluster in a temporary directory, which a test may stop without affecting other tests. */
export async function createPrivateCluster() {
  const binaryDirectory = await findBinaryDirectory();
  const user = await getUnprivilegedUser();
  const directory = await mkdtemp(join(tmpdir(), 'sabal-cluster-'));
  if (user) await chown(directory, user.uid, user.gid);
  const port = await findFreePort();
  // The environment has no other PG* variable, so no program can reach another cluster by default.
  const env = { PATH: process.env.PATH, LC_ALL: 'C', PGDATA: join(directory, 'data'), PGPORT: String(port) };
  const runTool = (name: string, ...toolArguments: string[]) =>
    runProgram(join(binaryDirectory, name), toolArguments, { ...user, env, cwd: directory });

  const options = `-c listen_addresses=127.0.0.1 -c unix_socket_directories=${directory}`;
  const start = () => runTool('pg_ctl', 'start', '--wait', '--log=postgres.log', '-o', options);
  const stop = (mode: 'fast' | 'immediate') => runTool('pg_ctl', 'stop', '--wait', `--mode=${mode}`);
  await runTool('initdb', '--username=sabal', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();

  return {
    url: `postgres://sabal@127.0.0.1:${port}/postgres`,
    runTool,
    start,
    stop,
    remove: () => stop('immediate').finally(() => rm(directory, { recursive: true })),
  };
}
