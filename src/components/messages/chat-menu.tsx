import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Thread } from '@/api/generated/types.gen';
import { BlockUserSheet } from '@/components/safety/block-user-sheet';
import { ReportSheet } from '@/components/safety/report-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';

/** Reporting or blocking the other person hides the thread, so either one leaves the chat. */
export function ChatMenu({ counterpart }: Pick<Thread, 'counterpart'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const reportSheet = useDisclosure();
  const blockSheet = useDisclosure();
  const name = counterpart.displayName;
  return (
    <>
      <IconButton icon="more" label={t('common.moreOptions')} onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        actions={[
          { label: t('safety.reportTitles.user'), icon: 'flag', onPress: reportSheet.open },
          { label: t('safety.blockUser', { name }), icon: 'block', isDestructive: true, onPress: blockSheet.open },
        ]}
      />
      <ReportSheet
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
        targetType="user"
        targetId={counterpart.id}
        onReported={() => navigation.goBack()}
      />
      <BlockUserSheet
        isOpen={blockSheet.isOpen}
        onClose={blockSheet.close}
        user={counterpart}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
}
