import { Module } from '@nestjs/common';
import { OwnershipController } from './ownership.controller.js';
import { TransfersService } from './transfers.service.js';

@Module({ controllers: [OwnershipController], providers: [TransfersService] })
export class OwnershipModule {}
