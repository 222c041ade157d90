import {
  Inject,
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import PgBoss from 'pg-boss';
import { EntityManager } from 'typeorm';
import { describeError } from '../common/describe-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { acquireTransactionLock } from '../database/advisory-lock.js';
import { JobDatabase } from './job-database.js';

/** A payload holds ids, never a code, an address or user text. */
type JobPayload = Record<string, string>;

export interface JobDefinition<Payload extends JobPayload> {
  name: string;
  /** Runs at least once per job. A rejection retries the job with backoff. */
  handle: (payload: Payload) => Promise<void>;
  /** A cron expression, for a sweep. */
  schedule?: string;
  /** Polls more often, for a job that a user waits for. */
  isInteractive?: boolean;
  /** The number of batches that one instance runs at a time. The default is 1. */
  workerCount?: number;
}

export interface JobQueue<Payload extends JobPayload> {
  /** Adds one job per payload, in one query. The jobs exist only if the transaction of `manager` commits. */
  enqueue: (manager: EntityManager, ...payloads: Payload[]) => Promise<void>;
}

const BATCH_SIZE = 10;
// With backoff, 14 retries span more than four hours.
const RETRY_OPTIONS = { retryLimit: 14, retryDelay: 1, retryBackoff: true, expireInSeconds: 300 };
// Maintenance requeues the expired jobs of an instance that was killed.
const MAINTENANCE_INTERVAL_SECONDS = 10;

@Injectable()
export class JobsService implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobsService.name);
  private readonly database: JobDatabase;
  private readonly boss: PgBoss;
  private readonly queueStarters: (() => Promise<void>)[] = [];

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly manager: EntityManager,
  ) {
    const logError = (error: Error) => this.logger.error({ event: 'job_queue_failed', ...describeError(error) });
    this.database = new JobDatabase(config.DATABASE_URL, logError);
    this.boss = new PgBoss({ db: this.database, maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS });
    this.boss.on('error', logError);
  }

  /** Call it in a provider's constructor: workers start once every provider exists. */
  createQueue<Payload extends JobPayload>(definition: JobDefinition<Payload>): JobQueue<Payload> {
    this.queueStarters.push(() => this.startQueue(definition));
    return {
      enqueue: async (manager, ...payloads) => {
        const db: PgBoss.Db = { executeSql: async (sql, values) => ({ rows: await manager.query(sql, values) }) };
        const jobs = payloads.map((data) => ({ ...RETRY_OPTIONS, name: definition.name, data }));
        await this.boss.insert(jobs, { db });
      },
    };
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.manager.transaction(async (manager) => {
      // Instances that create queues at the same time can deadlock in pg-boss.
      await acquireTransactionLock(manager, 'start-job-queues');
      await this.boss.start();
      for (const startQueue of this.queueStarters) await startQueue();
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.database.stopRetrying();
    await this.boss.stop({ graceful: true, wait: true, timeout: 20_000 });
    await this.database.close();
  }

  private async startQueue<Payload extends JobPayload>(definition: JobDefinition<Payload>): Promise<void> {
    const { name, schedule, isInteractive = false, workerCount = 1 } = definition;
    await this.boss.createQueue(name);
    if (schedule) await this.boss.schedule(name, schedule, {});
    const options = { batchSize: BATCH_SIZE, pollingIntervalSeconds: isInteractive ? 0.5 : 1 };
    for (let workerIndex = 0; workerIndex < workerCount; workerIndex++) {
      await this.boss.work<Payload>(name, options, (jobs) =>
        Promise.all(jobs.map((job) => this.runJob(definition, job))),
      );
    }
  }

  /** Fails `job` on its own, because a rejected batch would retry the jobs that succeeded. */
  private async runJob<Payload extends JobPayload>(definition: JobDefinition<Payload>, job: PgBoss.Job<Payload>) {
    try {
      await definition.handle(job.data);
    } catch (error) {
      const description = describeError(error);
      this.logger.error({ event: 'job_failed', jobName: job.name, jobId: job.id, ...description });
      await this.boss.fail(job.name, job.id, description);
    }
  }
}
