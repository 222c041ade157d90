import { Module } from '@nestjs/common';
import { ListingAccessService } from './listing-access.service.js';
import { ListingsController } from './listings.controller.js';
import { ListingsService } from './listings.service.js';

@Module({
  controllers: [ListingsController],
  providers: [ListingAccessService, ListingsService],
})
export class ListingsModule {}
