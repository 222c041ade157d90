import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { getExcerpt } from '@/lib/excerpt';

export function ExpandableText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = getExcerpt(text);
  return (
    <View>
      <Text selectable>{isExpanded ? text : excerpt}</Text>
      {excerpt !== text && (
        <Button
          variant="link"
          size="small"
          label={t(isExpanded ? 'network.showLess' : 'network.readMore')}
          className="-mb-3 -ms-3.5 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
