import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a directory with the files of `contentsByPath`, which is deleted after the current test. */
export async function createTemporaryDirectory(contentsByPath: Record<string, string | Buffer>): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'sabal-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [path, contents] of Object.entries(contentsByPath)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), contents);
  }
  return directory;
}
