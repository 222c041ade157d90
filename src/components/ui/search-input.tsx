import { useTranslation } from 'react-i18next';

import { useAppearance } from '@/providers/appearance-provider';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchInputProps {
  /** Also the placeholder, unless text is too large for it to fit. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  maxLength?: number;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, maxLength = 100, autoFocus }: SearchInputProps) {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  function clearSearch() {
    onChange('');
  }
  return (
    <Input
      label={label}
      placeholder={isLargeText ? t('common.search') : label}
      value={value}
      onChangeText={onChange}
      maxLength={maxLength}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="muted" />}
      trailing={
        value ? <IconButton icon="close" variant="plain" label={t('common.clearSearch')} onPress={clearSearch} /> : null
      }
    />
  );
}
