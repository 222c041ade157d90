import { useTranslation } from 'react-i18next';

import { getApiFailure, type FailureCode } from '@/api/api-failure';
import type { EmptyIllustrationName } from '@/components/artwork/empty-illustration';
import { translateFailure } from '@/locales/i18n';

import { EmptyState } from './empty-state';

type FailureKind = 'offline' | 'timeout' | 'forbidden' | 'not_found' | 'other';

const ILLUSTRATIONS: Record<FailureKind, EmptyIllustrationName> = {
  offline: 'offline',
  timeout: 'offline',
  forbidden: 'locked',
  not_found: 'search',
  other: 'error',
};

function getFailureKind(code: FailureCode): FailureKind {
  return code in ILLUSTRATIONS ? (code as FailureKind) : 'other';
}

interface FailureStateProps {
  error: unknown;
  onRetry: () => void;
}

/** The offline, timeout, no-access, not-found and error states of a screen that has no data to show. */
export function FailureState({ error, onRetry }: FailureStateProps) {
  const { t } = useTranslation();
  const { code } = getApiFailure(error);
  const kind = getFailureKind(code);
  const isFinal = kind === 'forbidden' || kind === 'not_found';
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[kind]}
      title={t(`common.failureTitles.${kind}`)}
      message={translateFailure(code)}
      action={isFinal ? undefined : { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
