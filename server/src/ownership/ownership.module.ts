import { Module } from '@nestjs/common';
import { MemberRemovalService } from './member-removal.service.js';
import { OwnershipController } from './ownership.controller.js';
import { TransfersService } from './transfers.service.js';

@Module({ controllers: [OwnershipController], providers: [MemberRemovalService, TransfersService] })
export class OwnershipModule {}
