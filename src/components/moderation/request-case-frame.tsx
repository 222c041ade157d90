import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Facility, RequestKind } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

interface RequestCaseFrameProps {
  kind: RequestKind;
  request: { id: string; user: { displayName: string } };
  reviewCase: { facility: Facility; isOwnCase: boolean };
  approval: ButtonProps;
  children: ReactNode;
}

/** The screen of a claim, license check or listing request, with Reject and the approving action at the bottom. */
export function RequestCaseFrame({ kind, request, reviewCase, approval, children }: RequestCaseFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = reviewCase.isOwnCase ? (
    <Banner icon="lock" message={t('problems.own_case')} />
  ) : (
    <ButtonRow>
      <Button
        variant="danger"
        className="grow"
        label={t('moderation.reject')}
        onPress={() =>
          navigation.navigate('RejectRequest', { kind, requestId: request.id, name: request.user.displayName })
        }
      />
      <Button {...approval} className="grow" />
    </ButtonRow>
  );
  return (
    <Screen
      title={t(`moderation.caseTitles.${kind}`)}
      subtitle={reviewCase.facility.name}
      offlineDetail={t('moderation.needsConnection')}
      footer={footer}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
