import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorators.js';
import { Returns } from '../common/route.decorators.js';
import {
  legalSectionQuerySchema,
  legalSectionSchema,
  type LegalSectionQuery,
  type LegalSectionResponse,
} from './sources.schemas.js';
import { SourcesService } from './sources.service.js';

@Controller('legal-section')
export class SourcesController {
  constructor(private readonly sourcesService: SourcesService) {}

  @Get()
  @Access('signed_in')
  @Returns(legalSectionSchema)
  getLegalSection(@Query({ schema: legalSectionQuerySchema }) query: LegalSectionQuery): Promise<LegalSectionResponse> {
    return this.sourcesService.getLegalSection(query.citation);
  }
}
