import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Module({
  controllers: [AuthController],
  providers: [AuthService, SessionsService, SignInCodesService],
  exports: [SessionsService, SignInCodesService],
})
export class AuthModule {}
