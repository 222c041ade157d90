import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/ui/query-content';
import { SelectField } from '@/components/ui/select-field';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useTrainingModules } from '@/hooks/training/use-training-modules';
import { useLanguage } from '@/providers/language-provider';

interface ModuleFieldProps {
  workspaceId: string;
  value: string;
  onChange: (moduleId: string) => void;
  error?: string;
}

export function ModuleField({ workspaceId, ...fieldProps }: ModuleFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <QueryContent query={useTrainingModules(workspaceId)} skeleton={<CardsSkeleton cardCount={1} lineCount={0} />}>
      {({ items }) => (
        <SelectField
          {...fieldProps}
          label={t('training.module')}
          options={items.map(({ id, title, lessons }) => ({
            value: id,
            label: title[language],
            description: t('training.lessonCount', { count: lessons.length }),
          }))}
        />
      )}
    </QueryContent>
  );
}
