import type { Facility } from '@/api/generated/types.gen';

export function formatAddress({ street, city, zip }: Pick<Facility, 'street' | 'city' | 'zip'>): string {
  return `${street}, ${city}, FL ${zip}`;
}
