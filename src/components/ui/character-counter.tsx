import { useTranslation } from 'react-i18next';

import { Text } from './text';

export function CharacterCounter({ length, maxLength }: { length: number; maxLength: number }) {
  const { t } = useTranslation();
  const excessLength = length - maxLength;
  return (
    <Text variant="caption" color={excessLength > 0 ? 'danger' : 'muted'} className="self-end">
      {excessLength > 0
        ? t('common.excessCharacters', { count: excessLength })
        : t('common.characterCount', { length, maxLength })}
    </Text>
  );
}
