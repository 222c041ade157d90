import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Assignment } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { countCompletedLessons } from '@/lib/assignment-progress';
import { useAppearance } from '@/providers/appearance-provider';

const STATUS_TONES = { assigned: 'neutral', in_progress: 'info', complete: 'success', overdue: 'danger' } as const;

interface AssignmentRowProps {
  assignment: Assignment;
  title: string;
  leading: ReactNode;
  /** Shown after the lesson count. */
  details?: (string | false | null | undefined)[];
  /** Replaces the status badge. */
  badge?: ReactNode;
  onPress?: () => void;
}

export function AssignmentRow({ assignment, title, leading, details = [], badge, onPress }: AssignmentRowProps) {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const Container = onPress ? Touchable : View;
  const status = assignment.isOverdue ? 'overdue' : assignment.status;
  const completedCount = countCompletedLessons(assignment);
  const progressLabel = t('training.lessonProgress', { completedCount, count: assignment.lessons.length });
  return (
    <Container onPress={onPress} className="pb-3.5">
      <Row
        title={title}
        subtitle={[progressLabel, ...details].filter(Boolean).join(' · ')}
        leading={leading}
        trailing={badge ?? <Badge tone={STATUS_TONES[status]} label={t(`training.statuses.${status}`)} />}
      />
      <View aria-hidden className={isLargeText ? undefined : '-mt-1 ps-[52px]'}>
        <ProgressBar fraction={completedCount / assignment.lessons.length} label={progressLabel} />
      </View>
    </Container>
  );
}
