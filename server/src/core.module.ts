import { Module, type DynamicModule } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Clock } from './common/clock.js';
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
      imports: [TypeOrmModule.forRoot({ ...buildDataSourceOptions(config.DATABASE_URL), retryAttempts: 3 })],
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
