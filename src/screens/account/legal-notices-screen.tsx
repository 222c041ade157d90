import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/artwork/logo';
import { Card, RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useOpenLegalPage } from '@/hooks/account/use-open-legal-page';
import { useOperator } from '@/hooks/account/use-operator';
import { useOpenUrl } from '@/hooks/common/use-open-url';

const NOTICES = ['content', 'advice', 'sources'] as const;
const PAGES = ['terms', 'privacy', 'support'] as const;

export function LegalNoticesScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const openLegalPage = useOpenLegalPage();
  const operator = useOperator().data;

  return (
    <Screen title={t('settings.legal.title')}>
      <ScrollContent>
        <View className="items-center gap-0.5 pb-2">
          <Logo size={64} />
          <Text variant="label" className="mt-2">
            {t('settings.legal.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
          <Text variant="caption" color="muted" className="text-center">
            {operator?.name}
          </Text>
        </View>
        <RowGroup>
          {PAGES.map((page) => (
            <Row
              key={page}
              title={t(`settings.legal.${page}`)}
              endIcon="externalLink"
              onPress={() => openLegalPage(page)}
            />
          ))}
          {operator && (
            <Row
              title={t('settings.legal.contact')}
              subtitle={operator.supportEmail}
              onPress={() => openUrl(`mailto:${operator.supportEmail}`)}
            />
          )}
        </RowGroup>
        {NOTICES.map((notice) => (
          <Card key={notice} className="gap-1">
            <Text variant="label" role="heading">
              {t(`settings.legal.notices.${notice}.title`)}
            </Text>
            <Text variant="detail" color="muted">
              {t(`settings.legal.notices.${notice}.text`)}
            </Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
