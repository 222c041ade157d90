import { useTranslation } from 'react-i18next';

import type { Facility } from '@/api/generated/types.gen';
import { useShare } from '@/hooks/common/use-share';
import { formatAddress } from '@/lib/format-address';
import { formatPhone } from '@/lib/format-number';
import { buildVCard } from '@/lib/vcard';

/** What is shared carries the license number (s. 429.47(4), F.S.), and never the user's private note. */
export function useShareFacility() {
  const { t } = useTranslation();
  const { shareText, shareFile } = useShare();

  function formatLicenseNotice({ licenseNumber }: Facility): string {
    return t('common.licenseNotice', { licenseNumber });
  }

  function shareDetails(facility: Facility) {
    const phoneLines = facility.phone ? [formatPhone(facility.phone)] : [];
    shareText([facility.name, formatAddress(facility), ...phoneLines, formatLicenseNotice(facility)].join('\n'));
  }

  function shareCards(title: string, facilities: Facility[]) {
    const content = facilities.map((facility) => buildVCard(facility, formatLicenseNotice(facility))).join('');
    shareFile({ fileName: `${title}.vcf`, mimeType: 'text/x-vcard', content });
  }

  return { shareDetails, shareCards };
}
