import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android fails to read a value over 2 MB. At three UTF-8 bytes per code unit, a chunk stays under 512 KB. */
const MAX_CHUNK_LENGTH = 150_000;
const CHUNK_SEPARATOR = '#chunk/';
const INLINE_PREFIX = 'inline:';
const MANIFEST_PATTERN = /^chunks:([01]):(\d+)$/;

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  for (let startIndex = 0; startIndex < value.length;) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if (/[\uD800-\uDBFF]/.test(value.charAt(endIndex - 1))) endIndex -= 1;
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function buildChunkKey(key: string, slot: string, index: number): string {
  return `${key}${CHUNK_SEPARATOR}${slot}/${String(index)}`;
}

function parseManifest(key: string, storedValue: string | null): { slot?: string; chunkKeys: string[] } {
  const [, slot, chunkCount] = MANIFEST_PATTERN.exec(storedValue ?? '') ?? [];
  if (!slot) return { chunkKeys: [] };
  return { slot, chunkKeys: Array.from({ length: Number(chunkCount) }, (_, index) => buildChunkKey(key, slot, index)) };
}

/** Returns null when the value is missing or incomplete. */
export async function readChunkedValue(key: string): Promise<string | null> {
  const storedValue = await AsyncStorage.getItem(key);
  if (storedValue?.startsWith(INLINE_PREFIX)) return storedValue.slice(INLINE_PREFIX.length);
  const { chunkKeys } = parseManifest(key, storedValue);
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
  return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
}

/** Writes the chunks beside the old ones and the manifest last, so that an interrupted write leaves the old value. */
export async function writeChunkedValue(key: string, value: string): Promise<void> {
  const previous = parseManifest(key, await AsyncStorage.getItem(key));
  if (value.length <= MAX_CHUNK_LENGTH) {
    await AsyncStorage.setItem(key, INLINE_PREFIX + value);
  } else {
    const slot = previous.slot === '0' ? '1' : '0';
    const chunks = splitIntoChunks(value);
    await AsyncStorage.multiSet(chunks.map((chunk, index) => [buildChunkKey(key, slot, index), chunk]));
    await AsyncStorage.setItem(key, `chunks:${slot}:${String(chunks.length)}`);
  }
  if (previous.chunkKeys.length > 0) await AsyncStorage.multiRemove(previous.chunkKeys);
}

export async function listChunkedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => !key.includes(CHUNK_SEPARATOR));
}

export async function deleteChunkedValues(shouldDelete: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => shouldDelete(key.split(CHUNK_SEPARATOR)[0] ?? key));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
