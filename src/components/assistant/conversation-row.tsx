import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ConversationSummary } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { useTimeLabel } from '@/hooks/common/use-time-label';

interface ConversationRowProps {
  conversation: ConversationSummary;
  onDelete: () => void;
}

export function ConversationRow({ conversation: { id, title, lastAskedAt }, onDelete }: ConversationRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimeLabel = useTimeLabel();
  return (
    <RowGroup>
      <Row
        title={title}
        subtitle={formatTimeLabel(lastAskedAt)}
        leading={<IconSquare icon="message" />}
        action={
          <IconButton icon="delete" variant="plain" label={t('assistant.deleteNamed', { title })} onPress={onDelete} />
        }
        onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      />
    </RowGroup>
  );
}
