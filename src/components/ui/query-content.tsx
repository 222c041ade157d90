import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiFailure } from '@/api/api-failure';
import { translateFailure } from '@/locales/i18n';

import { Banner } from './banner';
import { FailureState } from './failure-state';
import { CardsSkeleton } from './skeleton';

/** The part of a React Query result that the loading and failure states need. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Returns the data to show. Earlier data stays after a failed refresh, unless access to it has ended. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  const { status } = getApiFailure(error);
  return status === 403 || status === 404 ? undefined : data;
}

/** Says that the data on screen could not be refreshed. The offline banner already covers being offline. */
export function RefreshFailureBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  if (!query.error || getApiFailure(query.error).code === 'offline') return null;
  return (
    <Banner
      tone="warning"
      icon="warning"
      message={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

export function QueryFallback({ query, skeleton }: { query: QueryState<unknown>; skeleton?: ReactNode }) {
  if (query.error) return <FailureState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton ?? <CardsSkeleton />;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's skeleton, its failure with a retry, or its data. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <RefreshFailureBanner query={query} />
      {children(data)}
    </>
  );
}

/** QueryContent for one section of a screen: a one-card skeleton, and a banner for a failure. */
export function InlineQueryContent<Data>({ query, children }: Omit<QueryContentProps<Data>, 'skeleton'>) {
  const { t } = useTranslation();
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (!query.error) return <CardsSkeleton cardCount={1} lineCount={0} />;
  return (
    <Banner
      tone="neutral"
      icon="error"
      message={translateFailure(getApiFailure(query.error).code)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
