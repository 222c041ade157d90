import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { useNow } from '@/hooks/common/use-now';
import { formatDuration } from '@/lib/format-duration';
import { getRemainingExamMs, type Quiz } from '@/lib/quiz';

const WARNING_THRESHOLD_MS = 10 * 60 * 1000;

/** Calls `onExpire` at zero, and at once when the time ran out while the app was closed. */
export function ExamTimer({ quiz, onExpire }: { quiz: Quiz; onExpire: () => void }) {
  const { t } = useTranslation();
  const remainingMs = getRemainingExamMs(quiz, useNow(1000).getTime());
  const isExpired = remainingMs === 0;
  const isEnding = !isExpired && remainingMs <= WARNING_THRESHOLD_MS;

  useEffect(() => {
    if (isExpired) onExpire();
  }, [isExpired, onExpire]);

  useEffect(() => {
    if (isEnding) AccessibilityInfo.announceForAccessibility(t('study.exam.endingSoon'));
  }, [isEnding, t]);

  return (
    <Badge
      icon="clock"
      tone={isEnding ? 'danger' : 'neutral'}
      label={t('study.exam.timeLeft', { time: formatDuration(Math.ceil(remainingMs / 1000)) })}
    />
  );
}
