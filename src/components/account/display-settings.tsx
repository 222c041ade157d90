import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { OptionSheet, type Option } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/switch-row';
import type { IconName } from '@/constants/icons';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { updatePreferences, usePreferences } from '@/stores/preferences';

interface OptionRowProps<Value> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionRow<Value extends string | number>({ icon, ...sheetProps }: OptionRowProps<Value>) {
  const sheet = useDisclosure();
  const valueLabel = sheetProps.options.find(({ value }) => value === sheetProps.value)?.label;
  return (
    <>
      <Row
        title={sheetProps.title}
        subtitle={valueLabel}
        leading={<IconSquare icon={icon} tone="violet" />}
        onPress={sheet.open}
      />
      <OptionSheet {...sheetProps} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

export function DisplaySettings() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const systemLabel = t('settings.system');
  return (
    <RowGroup>
      <OptionRow
        title={t('settings.language')}
        icon="language"
        options={[
          { value: 'system', label: systemLabel },
          { value: 'en', label: 'English' },
          { value: 'es', label: 'Español' },
        ]}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <OptionRow
        title={t('settings.appearance')}
        icon="appearance"
        options={[
          { value: 'system', label: systemLabel },
          { value: 'light', label: t('settings.light') },
          { value: 'dark', label: t('settings.dark') },
        ]}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
      <OptionRow
        title={t('settings.textSize')}
        icon="textSize"
        options={[
          { value: 1, label: systemLabel },
          { value: 1.15, label: t('settings.larger') },
          { value: 1.3, label: t('settings.largest') },
        ]}
        value={preferences.textScale}
        onChange={(textScale) => updatePreferences({ textScale })}
      />
      <SwitchRow
        title={t('settings.reduceMotion')}
        subtitle={t('settings.reduceMotionHint')}
        leading={<IconSquare icon="motion" tone="violet" />}
        value={preferences.isMotionReduced}
        onChange={(isMotionReduced) => updatePreferences({ isMotionReduced })}
      />
    </RowGroup>
  );
}
