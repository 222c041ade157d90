import { Controller, Get, Res } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { ContentIdParam, Returns } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { RecordingsService } from './recordings.service.js';
import { AUDIO_MEDIA_TYPE, sendAudio } from './send-audio.js';
import { recordingListSchema, recordingSchema, type RecordingList, type RecordingResponse } from './study.schemas.js';

const AUDIO_CONTENT = { [AUDIO_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } } } as const;

@Controller('recordings')
@Access('signed_in')
export class RecordingsController {
  constructor(private readonly recordingsService: RecordingsService) {}

  @Get()
  @Returns(recordingListSchema)
  listRecordings(@CurrentUser() user: User): Promise<RecordingList> {
    return this.recordingsService.listRecordings(user);
  }

  @Get(':recordingId')
  @Returns(recordingSchema)
  getRecording(
    @CurrentUser() user: User,
    @ContentIdParam('recordingId') recordingId: string,
  ): Promise<RecordingResponse> {
    return this.recordingsService.getRecording(user, recordingId);
  }

  @Get(':recordingId/audio')
  @ApiResponse({ status: 200, description: 'The whole file', content: AUDIO_CONTENT })
  @ApiResponse({ status: 206, description: 'The bytes that the Range header names', content: AUDIO_CONTENT })
  async getRecordingAudio(
    @CurrentUser() user: User,
    @ContentIdParam('recordingId') recordingId: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendAudio(reply, await this.recordingsService.openAudioFile(user, recordingId));
  }
}
