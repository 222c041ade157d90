import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssistantAnswer } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { FormattedText } from '@/components/ui/formatted-text';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { getIntroduction } from '@/lib/assistant';

import { AnswerSources } from './answer-sources';

function AnswerText({ answer: { modelText, guidance } }: { answer: AssistantAnswer }) {
  const { t } = useTranslation();
  const [item] = guidance;
  if (modelText) return <FormattedText markdown={modelText} hasLinks={false} />;
  if (!item) return <Text>{t('assistant.quotesOnly')}</Text>;
  const introduction = getIntroduction(item.body);
  return (
    <>
      <Text weight="semibold">{item.summary}</Text>
      {introduction !== '' && <FormattedText markdown={introduction} />}
    </>
  );
}

export function CitedAnswer({ answer }: { answer: AssistantAnswer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { modelText, guidance, citations, hasLockedText, hasModelFailed } = answer;
  return (
    <>
      <Badge
        icon={modelText ? 'assistant' : 'search'}
        label={t(modelText ? 'assistant.modelWorded' : 'assistant.matchingPassages')}
        className="self-start"
      />
      {hasModelFailed && <Banner tone="neutral" message={t('assistant.modelFailed')} />}
      {hasLockedText && <Banner tone="neutral" icon="lock" message={t('assistant.lockedText')} />}
      <AnswerText answer={answer} />
      {guidance.length > 0 && (
        <View className="-my-2">
          {guidance.map(({ id, title }) => (
            <Row
              key={id}
              title={title}
              subtitle={t('assistant.openLibraryItem')}
              leading={<IconSquare icon="checklist" />}
              onPress={() => navigation.navigate('LibraryItem', { itemId: id })}
            />
          ))}
        </View>
      )}
      <AnswerSources citations={citations} quoteCount={modelText || guidance.length > 0 ? 1 : 2} />
    </>
  );
}
