import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconSquare } from '@/components/ui/icon-square';
import { QueryList } from '@/components/ui/query-list';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useTrainingModules } from '@/hooks/training/use-training-modules';
import { useLanguage } from '@/providers/language-provider';

import { TrainingNotice } from './training-notice';

export function ModuleList({ workspaceId, header }: { workspaceId: string; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <QueryList
      query={useTrainingModules(workspaceId)}
      getKey={({ id }) => id}
      header={header}
      footer={<TrainingNotice />}
      emptyState={
        <EmptyState
          illustration="study"
          title={t('training.noModulesTitle')}
          message={t('training.noModulesMessage')}
        />
      }
      renderItem={({ id, title, summary, lessons }) => (
        <Card className="pt-1" onPress={() => navigation.navigate('ModulePreview', { workspaceId, moduleId: id })}>
          <Row
            title={title[language]}
            subtitle={t('training.lessonCount', { count: lessons.length })}
            leading={<IconSquare icon="training" tone="violet" />}
          />
          <Text variant="detail" color="muted">
            {summary[language]}
          </Text>
        </Card>
      )}
    />
  );
}
