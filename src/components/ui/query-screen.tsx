import type { ReactNode } from 'react';

import { getVisibleData, QueryFallback, type QueryState } from './query-content';
import { Screen } from './screen';
import { ScrollContent } from './scroll-content';

interface QueryScreenProps<Data> {
  title: string;
  backIcon?: 'close';
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Renders the whole screen, whose footer and form state depend on the data. */
  children: (data: Data) => ReactNode;
}

/** Shows the loading and failure states of `query` as a screen of their own. */
export function QueryScreen<Data>({ title, backIcon, query, skeleton, children }: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title} backIcon={backIcon}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}
