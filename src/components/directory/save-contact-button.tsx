import { useTranslation } from 'react-i18next';

import type { Facility } from '@/api/generated/types.gen';
import { IconButton } from '@/components/ui/icon-button';

import { useContactToggle } from './contact-toggle-provider';

interface SaveContactButtonProps {
  facility: Facility;
  variant: 'plain' | 'surface';
  className?: string;
}

/** A bookmark toggle. It needs a ContactToggleProvider above it. */
export function SaveContactButton({ facility, variant, className }: SaveContactButtonProps) {
  const { t } = useTranslation();
  const { isContactSaved, toggleContact } = useContactToggle();
  const isSaved = isContactSaved(facility.id);
  return (
    <IconButton
      icon={isSaved ? 'bookmarkSaved' : 'bookmark'}
      label={t(isSaved ? 'directory.removeNamed' : 'directory.saveNamed', { name: facility.name })}
      variant={variant}
      color={isSaved ? 'brand' : undefined}
      className={className}
      onPress={() => toggleContact(facility)}
    />
  );
}
