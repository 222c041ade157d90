import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ListingLanguageSchema, PaymentTypeSchema, SaveListingRequestSchema } from '@/api/generated/schemas.gen';
import type { Listing } from '@/api/generated/types.gen';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { formatPhone } from '@/lib/format-number';
import { normalizePhone, normalizeWebsite } from '@/lib/listing-input';

const LIMITS = SaveListingRequestSchema.properties;

/** Blank text becomes null. */
function createOptionalSchema(textSchema: z.ZodString, pattern: string, message: string) {
  return textSchema
    .refine((text) => text === '' || new RegExp(pattern).test(text), message)
    .transform((text) => (text === '' ? null : text));
}

export function useListingForm(listing: Listing | null) {
  const { t } = useTranslation();
  const schema = z.object({
    description: z.string().trim().min(1).max(LIMITS.description.maxLength),
    phone: createOptionalSchema(z.string().overwrite(normalizePhone), LIMITS.phone.pattern, t('listings.invalidPhone')),
    website: createOptionalSchema(
      z.string().overwrite(normalizeWebsite).max(LIMITS.website.maxLength),
      LIMITS.website.pattern,
      t('listings.invalidWebsite'),
    ),
    languages: z.array(z.enum(ListingLanguageSchema.enum)),
    paymentTypes: z.array(z.enum(PaymentTypeSchema.enum)),
  });
  return useSchemaForm(schema, {
    description: listing?.description ?? '',
    phone: formatPhone(listing?.phone ?? ''),
    website: listing?.website ?? '',
    languages: listing?.languages ?? [],
    paymentTypes: listing?.paymentTypes ?? [],
  });
}
