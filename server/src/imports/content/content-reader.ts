import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { z } from 'zod';
import { listDirectory } from '../list-directory.js';
import { readYamlFile } from '../../common/yaml-file.js';

const MAX_AUDIO_BYTE_COUNT = 20 * 1024 * 1024;

/** A value with the path of its file, relative to the content directory. */
export interface Located<Data> {
  path: string;
  data: Data;
}

/** Reads the files of one content directory and collects every error, so that an author sees them all in one run. */
export class ContentReader {
  readonly errors: string[] = [];

  constructor(private readonly directory: string) {}

  async readYamlFiles<Data>(subdirectory: string, schema: z.ZodType<Data>): Promise<Located<Data>[]> {
    const names = await listDirectory(join(this.directory, subdirectory));
    const files: Located<Data>[] = [];
    for (const name of names.filter((candidateName) => /^[^.].*\.ya?ml$/.test(candidateName))) {
      const path = `${subdirectory}/${name}`;
      const result = await readYamlFile(join(this.directory, path), schema);
      if (result.errors) this.errors.push(...result.errors.map((error) => `${path}: ${error}`));
      else files.push({ path, data: result.data });
    }
    return files;
  }

  async readAudioFile(path: string): Promise<Buffer> {
    const absolutePath = join(this.directory, path);
    const stats = await stat(absolutePath).catch(() => null);
    if (!stats?.isFile() || stats.size > MAX_AUDIO_BYTE_COUNT) {
      this.errors.push(`${path}: is missing or exceeds ${MAX_AUDIO_BYTE_COUNT} bytes`);
      return Buffer.alloc(0);
    }
    const audio = await readFile(absolutePath);
    if (audio.toString('latin1', 4, 8) !== 'ftyp') this.errors.push(`${path}: is not an MP4 container`);
    return audio;
  }

  /** Records an error for each id that an earlier entry has. Returns the entries' data. */
  checkUniqueIds<Data extends { id: string }>(entries: Located<Data>[]): Data[] {
    const pathsById = new Map<string, string>();
    for (const { path, data } of entries) {
      const firstPath = pathsById.get(data.id);
      if (firstPath) this.errors.push(`${path}: the id ${data.id} is already used in ${firstPath}`);
      else pathsById.set(data.id, path);
    }
    return entries.map(({ data }) => data);
  }
}
