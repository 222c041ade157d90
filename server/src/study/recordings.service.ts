import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull } from 'typeorm';
import { ForbiddenError, NotFoundError } from '../common/api-error.js';
import { SourcesService } from '../sources/sources.service.js';
import type { User } from '../users/user.entity.js';
import { Recording } from './recording.entity.js';
import type { AudioFile } from './send-audio.js';
import type { RecordingList, RecordingResponse } from './study.schemas.js';

function isRecordingLocked(recording: Recording, user: User): boolean {
  return !recording.isFree && !user.examPrepAccess;
}

@Injectable()
export class RecordingsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly sourcesService: SourcesService,
  ) {}

  /** Lists the free recordings first, then the rest by topic. */
  async listRecordings(user: User): Promise<RecordingList> {
    const recordings = await this.manager.find(Recording, {
      where: { retiredAt: IsNull() },
      order: { isFree: 'DESC', topic: 'ASC', id: 'ASC' },
    });
    return { items: recordings.map((recording) => ({ ...recording, isLocked: isRecordingLocked(recording, user) })) };
  }

  async getRecording(user: User, recordingId: string): Promise<RecordingResponse> {
    const recording = await this.getOpenRecording(user, recordingId);
    const [citations = []] = await this.sourcesService.resolveCitations([recording]);
    return { ...recording, citations, audioPath: `/recordings/${recording.id}/audio` };
  }

  /** PostgreSQL reads `octet_length` from the value's header, and only the chunks that `substring` covers. */
  async openAudioFile(user: User, recordingId: string): Promise<AudioFile> {
    await this.getOpenRecording(user, recordingId);
    const [{ byteCount }] = await this.manager.query<[{ byteCount: number }]>(
      'SELECT octet_length(audio) AS "byteCount" FROM recordings WHERE id = $1',
      [recordingId],
    );
    return {
      byteCount,
      readBytes: async (offset, length) => {
        const [{ bytes }] = await this.manager.query<[{ bytes: Buffer }]>(
          'SELECT substring(audio FROM $2 FOR $3) AS bytes FROM recordings WHERE id = $1',
          [recordingId, offset + 1, length],
        );
        return bytes;
      },
    };
  }

  private async getOpenRecording(user: User, recordingId: string): Promise<Recording> {
    const recording = await this.manager.findOneBy(Recording, { id: recordingId, retiredAt: IsNull() });
    if (!recording) throw new NotFoundError('Recording', recordingId);
    if (isRecordingLocked(recording, user))
      throw new ForbiddenError(`Recording ${recordingId} requires examPrepAccess`);
    return recording;
  }
}
