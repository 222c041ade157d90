import { Module, type DynamicModule } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Clock } from './common/clock.js';
import { STRICT_RATE_LIMIT_KEY } from './common/route.decorators.js';
import { CONFIG, type Config } from './config/config.js';
import { buildDataSourceOptions } from './database/data-source-options.js';
import { JobsService } from './jobs/jobs.service.js';
import { MailTransport } from './mail/mail-transport.js';

/** The dependencies that an entry point injects. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  mailTransport: MailTransport;
}

/** Provides CONFIG, Clock, MailTransport, JobsService and EntityManager to every module. */
@Module({})
export class CoreModule {
  static register({ config, clock, mailTransport }: ServerDependencies): DynamicModule {
    return {
      module: CoreModule,
      global: true,
      imports: [
        TypeOrmModule.forRoot({ ...buildDataSourceOptions(config.DATABASE_URL), retryAttempts: 3 }),
        // The limit counts per client address, route and server instance.
        ThrottlerModule.forRoot([
          {
            ttl: 60_000,
            limit: (context) =>
              Reflect.hasMetadata(STRICT_RATE_LIMIT_KEY, context.getHandler())
                ? config.STRICT_RATE_LIMIT_PER_MINUTE
                : config.RATE_LIMIT_PER_MINUTE,
          },
        ]),
      ],
      providers: [
        { provide: CONFIG, useValue: config },
        { provide: Clock, useValue: clock },
        { provide: MailTransport, useValue: mailTransport },
        JobsService,
      ],
      exports: [CONFIG, Clock, MailTransport, JobsService],
    };
  }
}
