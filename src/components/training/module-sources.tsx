import { useTranslation } from 'react-i18next';

import type { TrainingModule } from '@/api/generated/types.gen';
import { CitationChips } from '@/components/sources/citation-chips';
import { Section } from '@/components/ui/section';

import { TrainingNotice } from './training-notice';

export function ModuleSources({ trainingModule }: { trainingModule: TrainingModule }) {
  const { t } = useTranslation();
  return (
    <Section title={t('training.sources')}>
      <CitationChips citations={trainingModule.citations} />
      <TrainingNotice />
    </Section>
  );
}
