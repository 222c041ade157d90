import { Module } from '@nestjs/common';
import { SourcesModule } from '../sources/sources.module.js';
import { AssignmentsService } from './assignments.service.js';
import { OwnTrainingController } from './own-training.controller.js';
import { OwnTrainingService } from './own-training.service.js';
import { TrainingAdminController } from './training-admin.controller.js';
import { TrainingModulesService } from './training-modules.service.js';
import { TrainingProgressService } from './training-progress.service.js';

@Module({
  imports: [SourcesModule],
  controllers: [OwnTrainingController, TrainingAdminController],
  providers: [AssignmentsService, OwnTrainingService, TrainingModulesService, TrainingProgressService],
})
export class StaffTrainingModule {}
