import { Module } from '@nestjs/common';
import { DirectoryModule } from '../directory/directory.module.js';
import { ClaimsController } from './claims.controller.js';
import { ClaimsService } from './claims.service.js';
import { LicenseChecksService } from './license-checks.service.js';

@Module({
  imports: [DirectoryModule],
  controllers: [ClaimsController],
  providers: [ClaimsService, LicenseChecksService],
})
export class ClaimsModule {}
