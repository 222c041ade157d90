import { Controller, Get } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { EntityManager } from 'typeorm';
import { z } from 'zod';
import { Access } from '../auth/access.decorators.js';
import { Returns } from '../common/route.decorators.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly manager: EntityManager) {}

  @Get()
  @Access('public')
  @RouteConfig({ rateLimit: false })
  @Returns(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.manager.query('SELECT 1');
    return { status: 'ok' };
  }
}
