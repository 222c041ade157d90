import { z } from 'zod';
import { createTextSchema, idSchema, languageSchema, timestampSchema } from '../common/schemas.js';
import { FOCUS_AREAS, MODES, USER_ROLES, type User } from './user.entity.js';

export const displayNameSchema = createTextSchema(60).regex(/^[^\n\r\t]*$/);
const modeSchema = z.enum(MODES).meta({ id: 'Mode' });
const focusAreaSchema = z.enum(FOCUS_AREAS).meta({ id: 'FocusArea' });

/** What other users may see of an account. */
export const publicUserSchema = z.object({ id: idSchema, displayName: z.string() }).meta({ id: 'PublicUser' });

export const profileSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(USER_ROLES),
    mode: modeSchema.nullable(),
    focus: z.array(focusAreaSchema),
    language: languageSchema,
    aiEligible: z.boolean(),
    examPrepAccess: z.boolean(),
    isTrainingOnly: z.boolean(),
    isMessageEmailEnabled: z.boolean(),
    deletionRequestedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Profile' });

export const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    mode: modeSchema,
    focus: z.array(focusAreaSchema).max(FOCUS_AREAS.length),
    language: languageSchema,
    isMessageEmailEnabled: z.boolean(),
  })
  .partial()
  .meta({ id: 'ProfileUpdate' });

export type Profile = z.infer<typeof profileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export function mapProfile(user: User): Profile {
  return {
    ...user,
    isTrainingOnly: user.isCreatedFromStaffInvite && user.mode === null,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}
