import { z } from 'zod';
import { emailSchema, languageSchema } from '../common/schemas.js';
import { displayNameSchema, profileSchema } from '../users/users.schemas.js';

const signInCodeSchema = z.string().regex(/^\d{6}$/);

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema }).meta({ id: 'CodeRequest' });

export const codeCheckSchema = z.object({ email: emailSchema, code: signInCodeSchema }).meta({ id: 'CodeCheck' });

export const codeCheckResultSchema = z
  .object({
    isRegistrationRequired: z.boolean().describe('No account has the address, so signIn needs `registration`.'),
  })
  .meta({ id: 'CodeCheckResult' });

const registrationSchema = z
  .object({ displayName: displayNameSchema, hasAcceptedTerms: z.literal(true) })
  .meta({ id: 'Registration' });

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    code: signInCodeSchema,
    language: languageSchema,
    registration: registrationSchema.optional(),
  })
  .meta({ id: 'SignInRequest' });

export const signInResultSchema = z.object({ token: z.string(), profile: profileSchema }).meta({ id: 'SignInResult' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeCheck = z.infer<typeof codeCheckSchema>;
export type CodeCheckResult = z.infer<typeof codeCheckResultSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
