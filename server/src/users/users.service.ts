import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { User } from './user.entity.js';
import { mapProfile, type Profile, type ProfileUpdate } from './users.schemas.js';

@Injectable()
export class UsersService {
  constructor(private readonly manager: EntityManager) {}

  async updateProfile(user: User, update: ProfileUpdate): Promise<Profile> {
    if (Object.keys(update).length > 0) await this.manager.update(User, { id: user.id }, update);
    return mapProfile({ ...user, ...update });
  }
}
