import { Module } from '@nestjs/common';
import { ReportSubmissionController } from './report-submission.controller.js';
import { ReportSubmissionService } from './report-submission.service.js';

@Module({ controllers: [ReportSubmissionController], providers: [ReportSubmissionService] })
export class ReportSubmissionModule {}
