import { Body, Controller, Delete, Post } from '@nestjs/common';
import { Returns, ReturnsNoContent, StrictRateLimit } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { Access, CurrentSession, CurrentUser } from './access.decorators.js';
import {
  codeCheckResultSchema,
  codeCheckSchema,
  codeRequestSchema,
  signInRequestSchema,
  signInResultSchema,
  type CodeCheck,
  type CodeCheckResult,
  type CodeRequest,
  type SignInRequest,
  type SignInResult,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import type { Session } from './session.entity.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly signInCodesService: SignInCodesService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post('codes')
  @Access('public')
  @StrictRateLimit()
  @ReturnsNoContent()
  requestSignInCode(@Body({ schema: codeRequestSchema }) body: CodeRequest): Promise<void> {
    return this.signInCodesService.requestCode(body.email, body.language);
  }

  @Post('code-checks')
  @Access('public')
  @StrictRateLimit()
  @Returns(codeCheckResultSchema)
  checkSignInCode(@Body({ schema: codeCheckSchema }) body: CodeCheck): Promise<CodeCheckResult> {
    return this.authService.checkCode(body);
  }

  @Post('sessions')
  @Access('public')
  @StrictRateLimit()
  @Returns(signInResultSchema)
  signIn(@Body({ schema: signInRequestSchema }) body: SignInRequest): Promise<SignInResult> {
    return this.authService.signIn(body);
  }

  @Delete('sessions/current')
  @Access('any_session')
  @ReturnsNoContent()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessionsService.revokeSession(session);
  }

  @Delete('sessions')
  @Access('any_session')
  @ReturnsNoContent()
  signOutEverywhere(@CurrentUser() user: User): Promise<void> {
    return this.sessionsService.revokeUserSessions(user.id);
  }
}
