import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useOpenLegalPage } from '@/hooks/account/use-open-legal-page';
import { useProfile } from '@/hooks/account/use-profile';

/** Replaces a whole screen of the assistant for an account that is not eligible. */
export function EligibilityGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { aiEligible } = useProfile();
  const openLegalPage = useOpenLegalPage();
  if (aiEligible) return children;
  return (
    <Screen title={t('assistant.title')}>
      <ScrollContent>
        <EmptyState
          illustration="locked"
          title={t('assistant.notEligibleTitle')}
          message={t('assistant.notEligibleMessage')}
          action={{ label: t('assistant.contactSupport'), onPress: () => openLegalPage('support') }}
        />
      </ScrollContent>
    </Screen>
  );
}
