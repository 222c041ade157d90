export interface ListSection<Item> {
  key: string;
  title: string;
  /** Short text at the end of the heading. */
  detail?: string;
  onDetailPress?: () => void;
  /** A field error under the heading. */
  error?: string;
  /** A caption under the section's card. */
  note?: string;
  items: Item[];
}

export type SectionRow<Item> = { key: string; section: ListSection<Item> } & (
  { type: 'heading' } | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

/** Flattens `sections` into the rows of a list. A section without items has no heading. */
export function buildSectionRows<Item extends { id: string }>(sections: ListSection<Item>[]): SectionRow<Item>[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap((section): SectionRow<Item>[] => [
      { type: 'heading', key: section.key, section },
      ...section.items.map((item, index): SectionRow<Item> => ({
        type: 'item',
        key: item.id,
        section,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}
