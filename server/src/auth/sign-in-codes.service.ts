import { randomInt, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { subHours, subMinutes } from 'date-fns';
import { EntityManager, LessThanOrEqual, MoreThan } from 'typeorm';
import { ApiError, InvalidFieldError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { Language } from '../common/schemas.js';
import { acquireTransactionLock } from '../database/advisory-lock.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { MailTransport } from '../mail/mail-transport.js';
import { formatCode, hashCode } from './code-digits.js';
import { SignInCode } from './sign-in-code.entity.js';
import { buildSignInCodeMail } from './sign-in-code.mail.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_GUESSES_PER_CODE = 5;
const MAX_WRONG_GUESSES_PER_DAY = 20;
const MAX_CODES_PER_HOUR = 10;

function hasReachedDailyGuessLimit(recentCodes: SignInCode[]): boolean {
  return recentCodes.reduce((sum, code) => sum + code.wrongGuessCount, 0) >= MAX_WRONG_GUESSES_PER_DAY;
}

async function deactivateCode(manager: EntityManager, email: string): Promise<void> {
  await manager.update(SignInCode, { email, isActive: true }, { isActive: false });
}

@Injectable()
export class SignInCodesService {
  private readonly mailQueue: JobQueue<{ codeId: string }>;

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly mailTransport: MailTransport,
    jobsService: JobsService,
  ) {
    this.mailQueue = jobsService.createQueue({
      name: 'send-sign-in-code',
      isInteractive: true,
      handle: ({ codeId }) => this.sendCode(codeId),
    });
    jobsService.createQueue({
      name: 'delete-old-sign-in-codes',
      schedule: '5 * * * *',
      handle: () => this.deleteOldCodes(),
    });
  }

  /** Replaces the address's code. The response is the same whether or not an account has the address. */
  async requestCode(email: string, language: Language): Promise<void> {
    await this.manager.transaction(async (manager) => {
      const now = this.clock.getNow();
      const recentCodes = await this.lockRecentCodes(manager, email);
      const hourlyCodeCount = recentCodes.filter((code) => code.createdAt > subHours(now, 1)).length;
      if (hourlyCodeCount >= MAX_CODES_PER_HOUR || hasReachedDailyGuessLimit(recentCodes)) {
        throw new ApiError(429, 'too_many_codes', 'email has reached its limit of codes or wrong guesses');
      }
      await deactivateCode(manager, email);
      const { id } = await manager.save(manager.create(SignInCode, { email, language, createdAt: now }));
      await this.mailQueue.enqueue(manager, { codeId: id });
    });
  }

  /** Runs `action` in the transaction that verifies `code`. A wrong code is counted, and then reported as a 422. */
  async verifyCode<Result>(email: string, code: string, action: (manager: EntityManager) => Promise<Result>) {
    const outcome = await this.manager.transaction(async (manager) =>
      (await this.checkGuess(manager, email, code)) ? { result: await action(manager) } : null,
    );
    if (!outcome) throw new InvalidFieldError('code', 'wrong_code', 'code is wrong, expired or already used');
    return outcome.result;
  }

  /** Like verifyCode, and consumes the code unless `action` throws. */
  redeemCode<Result>(email: string, code: string, action: (manager: EntityManager) => Promise<Result>) {
    return this.verifyCode(email, code, async (manager) => {
      await deactivateCode(manager, email);
      return action(manager);
    });
  }

  private async checkGuess(manager: EntityManager, email: string, code: string): Promise<boolean> {
    const recentCodes = await this.lockRecentCodes(manager, email);
    const storedCode = recentCodes.find((recentCode) => this.isUsable(recentCode));
    if (!storedCode?.codeHash || hasReachedDailyGuessLimit(recentCodes)) return false;

    const guessHash = await hashCode(code, storedCode.id);
    const isMatch = timingSafeEqual(guessHash, Buffer.from(storedCode.codeHash, 'hex'));
    if (!isMatch) await manager.increment(SignInCode, { id: storedCode.id }, 'wrongGuessCount', 1);
    return isMatch;
  }

  private isUsable({ isActive, wrongGuessCount, createdAt }: SignInCode): boolean {
    const isExpired = createdAt <= subMinutes(this.clock.getNow(), CODE_LIFETIME_MINUTES);
    return isActive && !isExpired && wrongGuessCount < MAX_WRONG_GUESSES_PER_CODE;
  }

  private async lockRecentCodes(manager: EntityManager, email: string): Promise<SignInCode[]> {
    await acquireTransactionLock(manager, `sign-in:${email}`);
    return manager.findBy(SignInCode, { email, createdAt: MoreThan(subHours(this.clock.getNow(), 24)) });
  }

  private async sendCode(codeId: string): Promise<void> {
    const storedCode = await this.manager.findOneBy(SignInCode, { id: codeId });
    if (!storedCode || !this.isUsable(storedCode)) return;
    const code = formatCode(randomInt(1_000_000));
    const codeHash = await hashCode(code, storedCode.id);
    await this.manager.update(SignInCode, { id: codeId }, { codeHash: codeHash.toString('hex') });
    await this.mailTransport.sendMail({ to: storedCode.email, ...buildSignInCodeMail(storedCode.language, code) });
  }

  private async deleteOldCodes(): Promise<void> {
    await this.manager.delete(SignInCode, { createdAt: LessThanOrEqual(subHours(this.clock.getNow(), 24)) });
  }
}
