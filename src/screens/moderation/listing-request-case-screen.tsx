import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/ui/fact-row';
import { QueryScreen } from '@/components/ui/query-screen';
import { StateRecord } from '@/components/claims/state-record';
import { MemberRoleBadge } from '@/components/listings/member-role-badge';
import { RequestCaseFrame } from '@/components/moderation/request-case-frame';
import { RequesterCard } from '@/components/moderation/requester-card';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useApproveListingRequest } from '@/hooks/moderation/use-approve-listing-request';
import { useListingRequestCase } from '@/hooks/moderation/use-listing-request-case';
import type { RouteProps } from '@/navigation/route-params';

export function ListingRequestCaseScreen({ route }: RouteProps<'ListingRequestCase'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestId = route.params.caseId;
  const query = useListingRequestCase(requestId);
  const approveRequest = useApproveListingRequest();
  const sheet = useDisclosure();

  function submitApproval() {
    approveRequest.mutate({ path: { requestId } }, { onSuccess: () => navigation.goBack(), onSettled: sheet.close });
  }

  return (
    <QueryScreen title={t('moderation.caseTitles.listing_request')} query={query}>
      {(request) => (
        <RequestCaseFrame
          kind="listing_request"
          request={request}
          reviewCase={request}
          approval={{ label: t('moderation.actions.approveListing.label'), onPress: sheet.open }}
        >
          {request.hasRevokedRequest && (
            <Banner tone="warning" icon="warning" message={t('moderation.revokedEarlier')} />
          )}
          <RequesterCard request={request}>
            <FactRow label={t('moderation.role')}>
              <MemberRoleBadge memberRole={request.memberRole} />
            </FactRow>
          </RequesterCard>
          <StateRecord facility={request.facility} hasContactDetails />
          <ConfirmSheet
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            title={t('moderation.actions.approveListing.title', { name: request.user.displayName })}
            message={t('moderation.actions.approveListing.message', { facilityName: request.facility.name })}
            confirmLabel={t('moderation.actions.approveListing.confirm')}
            isDestructive={false}
            isBusy={approveRequest.isPending}
            onConfirm={submitApproval}
          />
        </RequestCaseFrame>
      )}
    </QueryScreen>
  );
}
