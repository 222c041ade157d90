import { Injectable } from '@nestjs/common';
import { DeletionService } from '../account/deletion.service.js';
import { SignInCodesService } from '../auth/sign-in-codes.service.js';
import { ApiError, InvalidFieldError } from '../common/api-error.js';
import { emailSchema, type Language } from '../common/schemas.js';
import { User } from '../users/user.entity.js';
import { buildCodePage, buildEmailPage, buildOutcomePage } from './deletion-pages.js';
import type { DeletionForm } from './legal-pages.schemas.js';
import type { WebPage } from './render-page.js';

/** Deletion for someone without the app, confirmed by an e-mailed code. */
@Injectable()
export class WebDeletionService {
  constructor(
    private readonly signInCodesService: SignInCodesService,
    private readonly deletionService: DeletionService,
  ) {}

  async submitEmail(form: DeletionForm, language: Language): Promise<WebPage> {
    const email = emailSchema.safeParse(form.email).data;
    if (!email) return buildEmailPage(language, form.email, 'invalid_email');
    try {
      await this.signInCodesService.requestCode(email, language);
      return buildCodePage(language, email);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'too_many_codes')
        return buildEmailPage(language, email, error.code);
      throw error;
    }
  }

  async submitCode(form: DeletionForm, language: Language): Promise<WebPage> {
    const email = emailSchema.safeParse(form.email).data;
    if (!email) return buildEmailPage(language, form.email, 'invalid_email');
    try {
      return await this.signInCodesService.redeemCode(email, form.code.replace(/\s/g, ''), async (manager) => {
        const user = await manager.findOneBy(User, { email });
        if (user) await this.deletionService.requestDeletion(user, manager);
        return buildOutcomePage(language, user ? 'requested' : 'no_account');
      });
    } catch (error) {
      if (error instanceof InvalidFieldError) return buildCodePage(language, email, 'wrong_code');
      if (error instanceof ApiError && error.code === 'ownership_transfer_required')
        return buildOutcomePage(language, 'transfer_required');
      throw error;
    }
  }
}
