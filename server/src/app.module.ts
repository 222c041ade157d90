import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { AREA_MODULES } from './area-modules.js';
import { AccessGuard } from './auth/access.guard.js';
import { ProblemFilter } from './common/problem.filter.js';
import { ValidationPipe } from './common/validation.pipe.js';
import { CoreModule, type ServerDependencies } from './core.module.js';
import { HealthController } from './health/health.controller.js';

@Module({
  imports: AREA_MODULES,
  controllers: [HealthController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_FILTER, useClass: ProblemFilter },
  ],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(dependencies)] };
  }
}
