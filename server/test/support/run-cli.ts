import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { SERVER_DIRECTORY } from '../../src/config/server-directory.js';
import { getDatabaseUrl } from './test-server.js';

interface CliResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** Runs the built command line, which `npm test` builds first, against the test file's database. */
export function runCli(...commandArguments: string[]): Promise<CliResult> {
  const options = { env: { ...process.env, DATABASE_URL: getDatabaseUrl() } };
  const scriptPath = join(SERVER_DIRECTORY, 'dist/src/cli/main.js');
  return new Promise((resolve) => {
    execFile(process.execPath, [scriptPath, ...commandArguments], options, (error, stdout, stderr) => {
      resolve({ exitCode: error ? Number(error.code) : 0, stdout, stderr });
    });
  });
}
