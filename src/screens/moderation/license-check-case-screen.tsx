import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LicenseCheckCase, Specialty } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/ui/query-screen';
import { StateRecord } from '@/components/claims/state-record';
import { RequestCaseFrame } from '@/components/moderation/request-case-frame';
import { RequesterCard } from '@/components/moderation/requester-card';
import { VerifiedDateField } from '@/components/moderation/verified-date-field';
import { VerifiedSpecialtiesField } from '@/components/moderation/verified-specialties-field';
import { Section } from '@/components/ui/section';
import { useLicenseCheckCase } from '@/hooks/moderation/use-license-check-case';
import { useVerifyLicense } from '@/hooks/moderation/use-verify-license';
import type { RouteProps } from '@/navigation/route-params';
import { showToast } from '@/stores/toast';

function LicenseCheckReview({ check }: { check: LicenseCheckCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verifyLicense = useVerifyLicense();
  const [verifiedLicenseExpires, setVerifiedLicenseExpires] = useState<string>();
  const [verifiedSpecialties, setVerifiedSpecialties] = useState<Specialty[]>();

  function submitVerification() {
    if (!verifiedLicenseExpires && !verifiedSpecialties) {
      showToast(t('moderation.license.valueRequired'), 'danger');
      return;
    }
    verifyLicense.mutate(
      { path: { checkId: check.id }, body: { verifiedLicenseExpires, verifiedSpecialties } },
      { onSuccess: () => navigation.goBack() },
    );
  }

  return (
    <RequestCaseFrame
      kind="license_check"
      request={check}
      reviewCase={check}
      approval={{ label: t('moderation.license.verify'), isBusy: verifyLicense.isPending, onPress: submitVerification }}
    >
      <RequesterCard request={check} />
      <StateRecord facility={check.facility} hasContactDetails />
      <Section title={t('moderation.license.findings')}>
        <VerifiedDateField
          dates={check.verifiableDates}
          value={verifiedLicenseExpires}
          onChange={setVerifiedLicenseExpires}
        />
        <VerifiedSpecialtiesField
          recordedSpecialties={check.facility.specialties}
          value={verifiedSpecialties}
          onChange={setVerifiedSpecialties}
        />
      </Section>
    </RequestCaseFrame>
  );
}

export function LicenseCheckCaseScreen({ route }: RouteProps<'LicenseCheckCase'>) {
  const { t } = useTranslation();
  const query = useLicenseCheckCase(route.params.caseId);
  return (
    <QueryScreen title={t('moderation.caseTitles.license_check')} query={query}>
      {(check) => <LicenseCheckReview check={check} />}
    </QueryScreen>
  );
}
