import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { ApiError } from '../common/api-error.js';

export const AUDIO_MEDIA_TYPE = 'audio/mp4';

/** What `parseRange` returns when no requested range overlaps the file. */
const UNSATISFIABLE_RANGE = -1;

export interface AudioFile {
  byteCount: number;
  readBytes: (offset: number, length: number) => Promise<Buffer>;
}

/** Answers one byte range with a 206. A malformed Range header or several ranges get the whole file, per RFC 9110. */
export async function sendAudio(reply: FastifyReply, { byteCount, readBytes }: AudioFile): Promise<void> {
  const ranges = parseRange(byteCount, reply.request.headers.range ?? '', { combine: true });
  reply.header('Accept-Ranges', 'bytes');
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('Content-Range', `bytes */${byteCount}`);
    throw new ApiError(416, 'malformed_request', `The Range header is outside the file's ${byteCount} bytes`);
  }
  const range = typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: byteCount - 1 };
  const bytes = await readBytes(start, end - start + 1);
  if (range) reply.status(206).header('Content-Range', `bytes ${start}-${end}/${byteCount}`);
  reply.type(AUDIO_MEDIA_TYPE).send(bytes);
}
