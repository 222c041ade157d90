import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCounter } from '@/components/ui/character-counter';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { useAppearance } from '@/providers/appearance-provider';

const MAX_INPUT_HEIGHT = 140;
/** The counter appears once the text has used this share of the limit. */
const COUNTER_THRESHOLD = 0.9;

interface ChatComposerProps {
  /** The input's placeholder and its name for screen readers. */
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Longer text is kept but cannot be sent, so that pasting never cuts anything off. */
  maxLength: number;
  /** Receives the trimmed text. The caller clears the input. */
  onSend: (text: string) => void;
  /** Disables sending. The user can still write. */
  isSendDisabled?: boolean;
}

/** The footer of a Screen with `isResizedByKeyboard`. */
export function ChatComposer({ label, text, onChangeText, maxLength, onSend, isSendDisabled }: ChatComposerProps) {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const trimmedText = text.trim();
  const isValid = trimmedText.length > 0 && trimmedText.length <= maxLength;
  return (
    <View className="gap-1.5">
      {trimmedText.length >= maxLength * COUNTER_THRESHOLD && (
        <CharacterCounter length={trimmedText.length} maxLength={maxLength} />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Input
            multiline
            numberOfLines={text === '' ? 1 : undefined}
            label={label}
            placeholder={isLargeText ? t('common.write') : label}
            value={text}
            onChangeText={onChangeText}
            style={{ maxHeight: MAX_INPUT_HEIGHT }}
          />
        </View>
        <View className="pb-1">
          <IconButton
            icon="arrowUp"
            variant="primary"
            label={t('messages.send')}
            isDisabled={!isValid || isSendDisabled}
            onPress={() => onSend(trimmedText)}
          />
        </View>
      </View>
    </View>
  );
}
