import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { AssistantSetup } from './assistant.schemas.js';
import { DraftTemplate } from './draft-template.entity.js';
import { ChatCompletionsClient } from './model/chat-completions.client.js';
import { ModelConsent } from './model/model-consent.entity.js';
import { MAX_TURN_COUNT } from './turn.entity.js';

@Injectable()
export class SetupService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly modelClient: ChatCompletionsClient,
  ) {}

  async getSetup(userId: string): Promise<AssistantSetup> {
    const modelConsent = await this.getModelConsent(userId);
    return { modelConsent, maxTurnCount: MAX_TURN_COUNT, templates: await this.listTemplates() };
  }

  listTemplates(): Promise<DraftTemplate[]> {
    return this.manager.find(DraftTemplate, { where: { retiredAt: IsNull() }, order: { title: 'ASC' } });
  }

  async getModelConsent(userId: string): Promise<AssistantSetup['modelConsent']> {
    if (!this.modelClient.isConfigured) return 'no_model';
    const consent = await this.manager.findOneBy(ModelConsent, { userId });
    if (!consent) return 'undecided';
    return consent.isGranted ? 'granted' : 'declined';
  }

  async saveModelConsent(userId: string, isGranted: boolean): Promise<void> {
    await this.manager.upsert(ModelConsent, { userId, isGranted, decidedAt: this.clock.getNow() }, ['userId']);
  }
}
