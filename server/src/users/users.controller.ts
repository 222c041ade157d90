import { Body, Controller, Get, Patch } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { Returns } from '../common/route.decorators.js';
import type { User } from './user.entity.js';
import { mapProfile, profileSchema, profileUpdateSchema, type Profile, type ProfileUpdate } from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('profile')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @Access('any_session')
  @Returns(profileSchema)
  getProfile(@CurrentUser() user: User): Profile {
    return mapProfile(user);
  }

  @Patch()
  @Access('signed_in')
  @Returns(profileSchema)
  updateProfile(
    @CurrentUser() user: User,
    @Body({ schema: profileUpdateSchema }) body: ProfileUpdate,
  ): Promise<Profile> {
    return this.usersService.updateProfile(user, body);
  }
}
