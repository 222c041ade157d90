import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { LegalPagesController } from './legal-pages.controller.js';
import { WebDeletionService } from './web-deletion.service.js';

@Module({ imports: [AccountModule, AuthModule], controllers: [LegalPagesController], providers: [WebDeletionService] })
export class LegalPagesModule {}
