import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LibrarySection } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SearchInput } from '@/components/ui/search-input';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { LIBRARY_SECTIONS } from '@/lib/library-rows';
import { useAppearance } from '@/providers/appearance-provider';

interface LibraryToolbarProps {
  section: LibrarySection;
  onSectionChange: (section: LibrarySection) => void;
  /** Null while the search is closed. */
  searchText: string | null;
  onSearchChange: (searchText: string | null) => void;
}

/** The section tabs, or the search of all sections that replaces them. */
export function LibraryToolbar({ section, onSectionChange, searchText, onSearchChange }: LibraryToolbarProps) {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const options = LIBRARY_SECTIONS.map((value) => ({ value, label: t(`library.sections.${value}`) }));
  if (searchText !== null) {
    return (
      <View className={isLargeText ? 'gap-1' : 'flex-row items-center gap-1'}>
        <View className="shrink grow">
          <SearchInput label={t('library.search')} value={searchText} onChange={onSearchChange} autoFocus />
        </View>
        <Button variant="link" size="small" label={t('common.cancel')} onPress={() => onSearchChange(null)} />
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SegmentedControl options={options} value={section} onChange={onSectionChange} />
      </View>
      <IconButton icon="search" label={t('library.search')} onPress={() => onSearchChange('')} />
    </View>
  );
}
