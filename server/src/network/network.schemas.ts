import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { countySchema } from '../directory/counties.js';
import { publicUserSchema } from '../users/users.schemas.js';

const networkPostSchema = z
  .object({
    id: idSchema,
    text: z.string(),
    createdAt: timestampSchema,
    isOwn: z.boolean(),
    author: publicUserSchema,
    facility: z.object({ id: idSchema, name: z.string(), city: z.string(), licenseNumber: z.string() }),
  })
  .meta({ id: 'NetworkPost' });

export const networkPostPageSchema = createPageSchema(networkPostSchema).meta({ id: 'NetworkPostPage' });

export const networkPostsQuerySchema = pageQuerySchema.extend({ county: countySchema.optional() });

export const createNetworkPostRequestSchema = z
  .object({ id: idSchema, text: createTextSchema(2000) })
  .meta({ id: 'CreateNetworkPostRequest' });

export type NetworkPostResponse = z.infer<typeof networkPostSchema>;
export type NetworkPostPage = z.infer<typeof networkPostPageSchema>;
export type NetworkPostsQuery = z.infer<typeof networkPostsQuerySchema>;
export type CreateNetworkPostRequest = z.infer<typeof createNetworkPostRequestSchema>;
