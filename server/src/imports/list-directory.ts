import { readdir } from 'node:fs/promises';

/** Returns the sorted names in `directory`, or none when it does not exist or is a file. */
export async function listDirectory(directory: string): Promise<string[]> {
  try {
    return (await readdir(directory)).toSorted();
  } catch (error) {
    if (error instanceof Error && 'code' in error && (error.code === 'ENOENT' || error.code === 'ENOTDIR')) return [];
    throw error;
  }
}
