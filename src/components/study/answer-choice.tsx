import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_SHADOW } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';

const CHOICE_LETTERS = 'ABCD';

const BORDER_CLASS_NAMES = {
  plain: 'border-surface bg-surface',
  selected: 'border-brand bg-surface',
  correct: 'border-success bg-success-tint',
  wrong: 'border-danger bg-danger-tint',
};

interface AnswerChoiceProps {
  index: number;
  text: string;
  isSelected: boolean;
  /** Set on the correct choice, and on a wrong one that the user chose, once the answer is revealed. */
  verdict?: 'correct' | 'wrong';
  /** Without it, the choice is disabled. */
  onPress?: () => void;
}

export function AnswerChoice({ index, text, isSelected, verdict, onPress }: AnswerChoiceProps) {
  const { t } = useTranslation();
  const letter = CHOICE_LETTERS.charAt(index);
  const appearance = verdict ?? (isSelected ? 'selected' : 'plain');
  const letterClassName = appearance === 'selected' ? 'bg-brand' : 'bg-neutral-tint';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[letter, text, verdict && t(`study.verdicts.${verdict}`)].filter(Boolean).join('. ')}
      disabled={!onPress}
      onPress={onPress}
      className={joinClassNames(
        'min-h-[60px] flex-row items-center gap-3 rounded-card border-2 px-3.5 py-2.5',
        BORDER_CLASS_NAMES[appearance],
      )}
      style={CARD_SHADOW}
    >
      <View
        className={joinClassNames(
          'h-8 w-8 items-center justify-center rounded-xl',
          verdict ? 'bg-surface' : letterClassName,
        )}
      >
        <Text variant="detail" weight="bold" color={appearance === 'selected' ? 'surface' : 'neutral'} maxScale={1.3}>
          {letter}
        </Text>
      </View>
      <Text variant="label" className="flex-1">
        {text}
      </Text>
      {verdict === 'correct' && <Icon name="checkCircle" color="success" />}
      {verdict === 'wrong' && <Icon name="wrongCircle" color="danger" />}
    </Touchable>
  );
}
