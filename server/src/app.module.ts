import { Module, StandardSchemaSerializerInterceptor, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE, Reflector } from '@nestjs/core';
import { ThrottlerGuard } from '@nestjs/throttler';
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
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_FILTER, useClass: ProblemFilter },
    {
      provide: APP_INTERCEPTOR,
      inject: [Reflector],
      useFactory: (reflector: Reflector) => new StandardSchemaSerializerInterceptor(reflector),
    },
  ],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(dependencies)] };
  }
}
