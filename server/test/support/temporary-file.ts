import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes a file in a directory of its own, which is deleted when the test finishes. Returns its path. */
export async function writeTemporaryFile(content: string | Buffer, fileName = 'export.csv'): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'sabal-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}
