import { Controller, Get } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { Returns } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { attentionListSchema, type AttentionList } from './attention.schemas.js';
import { AttentionService } from './attention.service.js';

@Controller('attention-items')
export class AttentionController {
  constructor(private readonly attentionService: AttentionService) {}

  @Get()
  @Access('signed_in')
  @Returns(attentionListSchema)
  listAttentionItems(@CurrentUser() user: User): Promise<AttentionList> {
    return this.attentionService.listAttentionItems(user);
  }
}
