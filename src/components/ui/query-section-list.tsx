import { View } from 'react-native';

import { joinClassNames } from '@/lib/class-names';
import { buildSectionRows, type ListSection, type SectionRow } from '@/lib/section-rows';

import { CardSlice, Divider } from './card';
import { FieldErrorText } from './field';
import { QueryList, type PagedQueryState, type QueryListProps } from './query-list';
import { Section } from './section';
import { Text } from './text';

interface QuerySectionListProps<Item> extends Pick<
  QueryListProps<Item>,
  'renderItem' | 'header' | 'footer' | 'emptyState' | 'skeleton' | 'estimatedItemSize'
> {
  query: PagedQueryState<unknown>;
  /** Shown once `query` has data. */
  sections: ListSection<Item>[];
}

/** A virtualized list of sections, each a heading above a card of rows. */
export function QuerySectionList<Item extends { id: string }>({
  query,
  sections,
  renderItem,
  ...listProps
}: QuerySectionListProps<Item>) {
  function renderRow(row: SectionRow<Item>) {
    const { title, detail, onDetailPress, error, note } = row.section;
    if (row.type === 'heading') {
      return (
        <Section title={title} detail={detail} onDetailPress={onDetailPress}>
          {error ? (
            <View className="pb-3">
              <FieldErrorText message={error} />
            </View>
          ) : null}
        </Section>
      );
    }
    const { item, isFirst, isLast } = row;
    return (
      <View className={isLast ? 'gap-1 pb-1' : undefined}>
        <CardSlice
          isFirst={isFirst}
          isLast={isLast}
          className={joinClassNames('px-4', isFirst && 'pt-0.5', isLast && 'pb-0.5')}
        >
          {renderItem(item)}
          {!isLast && <Divider />}
        </CardSlice>
        {isLast && note ? (
          <Text variant="caption" color="muted" className="pb-2">
            {note}
          </Text>
        ) : null}
      </View>
    );
  }

  return (
    <QueryList
      {...listProps}
      query={{ ...query, data: query.data === undefined ? undefined : { items: buildSectionRows(sections) } }}
      getKey={({ key }) => key}
      renderItem={renderRow}
      isContiguous
    />
  );
}
