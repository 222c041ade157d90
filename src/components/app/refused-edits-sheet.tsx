import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useRefusedEdits } from '@/hooks/common/use-edit-queue';
import { translateFailure } from '@/locales/i18n';

/** Lists the queued edits that the server refused, on whichever screen the user is. */
export function RefusedEditsSheet() {
  const { t } = useTranslation();
  const { refusedEdits, dismissRefusedEdits } = useRefusedEdits();
  return (
    <Sheet
      isOpen={refusedEdits.length > 0}
      title={t('common.changesRefused', { count: refusedEdits.length })}
      onClose={dismissRefusedEdits}
    >
      <View>
        {refusedEdits.map(({ editId, label, code }) => (
          <Row
            key={editId}
            title={label}
            subtitle={translateFailure(code)}
            leading={<IconSquare icon="error" tone="danger" />}
          />
        ))}
      </View>
      <Button label={t('common.understood')} onPress={dismissRefusedEdits} />
    </Sheet>
  );
}
