import { applyDecorators, Body, Controller, Get, Header, HttpCode, Inject, Post, Query } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorators.js';
import { Returns, StrictRateLimit } from '../common/route.decorators.js';
import { CONFIG, type Config } from '../config/config.js';
import { buildEmailPage } from './deletion-pages.js';
import { buildDownloadPage } from './download-page.js';
import {
  deletionFormSchema,
  operatorSchema,
  pageLanguageSchema,
  type DeletionForm,
  type Operator,
  type PageLanguage,
} from './legal-pages.schemas.js';
import { buildPrivacyPage } from './privacy-page.js';
import { renderPage } from './render-page.js';
import { buildSupportPage } from './support-page.js';
import { buildTermsPage } from './terms-page.js';
import { WebDeletionService } from './web-deletion.service.js';

function ReturnsHtml() {
  const content = { 'text/html': { schema: { type: 'string' } } };
  return applyDecorators(
    HttpCode(200),
    Header('Content-Type', 'text/html; charset=utf-8'),
    ApiResponse({ status: 200, description: 'A web page', content }),
  );
}

function LanguageQuery() {
  return Query({ schema: pageLanguageSchema });
}

@Controller()
@Access('public')
export class LegalPagesController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly webDeletionService: WebDeletionService,
  ) {}

  @Get('operator')
  @Returns(operatorSchema)
  getOperator(): Operator {
    return { name: this.config.OPERATOR_NAME, supportEmail: this.config.SUPPORT_EMAIL };
  }

  @Get('get')
  @ReturnsHtml()
  getDownloadPage(@LanguageQuery() { language }: PageLanguage): string {
    return renderPage(buildDownloadPage(this.config, language), language);
  }

  @Get('legal/terms')
  @ReturnsHtml()
  getTermsPage(@LanguageQuery() { language }: PageLanguage): string {
    return renderPage(buildTermsPage(this.getOperator(), language), language);
  }

  @Get('legal/privacy')
  @ReturnsHtml()
  getPrivacyPage(@LanguageQuery() { language }: PageLanguage): string {
    return renderPage(buildPrivacyPage(this.getOperator(), language), language);
  }

  @Get('legal/support')
  @ReturnsHtml()
  getSupportPage(@LanguageQuery() { language }: PageLanguage): string {
    return renderPage(buildSupportPage(this.getOperator(), language), language);
  }

  @Get('legal/delete-account')
  @ReturnsHtml()
  getDeletionPage(@LanguageQuery() { language }: PageLanguage): string {
    return renderPage(buildEmailPage(language), language);
  }

  @Post('legal/delete-account')
  @StrictRateLimit()
  @ReturnsHtml()
  async submitDeletionEmail(
    @LanguageQuery() { language }: PageLanguage,
    @Body({ schema: deletionFormSchema }) form: DeletionForm,
  ): Promise<string> {
    return renderPage(await this.webDeletionService.submitEmail(form, language), language);
  }

  @Post('legal/delete-account/code')
  @StrictRateLimit()
  @ReturnsHtml()
  async submitDeletionCode(
    @LanguageQuery() { language }: PageLanguage,
    @Body({ schema: deletionFormSchema }) form: DeletionForm,
  ): Promise<string> {
    return renderPage(await this.webDeletionService.submitCode(form, language), language);
  }
}
