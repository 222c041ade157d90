import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { AccountController } from './account.controller.js';
import { DeletionService } from './deletion.service.js';
import { ExportService } from './export.service.js';
import { PurgeService } from './purge.service.js';

@Module({
  imports: [AuthModule],
  controllers: [AccountController],
  providers: [DeletionService, ExportService, PurgeService],
  exports: [DeletionService],
})
export class AccountModule {}
