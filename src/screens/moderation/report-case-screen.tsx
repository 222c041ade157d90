import { useTranslation } from 'react-i18next';

import type { ReportCase } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/ui/query-screen';
import { AccountRow } from '@/components/moderation/account-row';
import { ReportActions } from '@/components/moderation/report-actions';
import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useReportCase } from '@/hooks/moderation/use-report-case';
import type { RouteProps } from '@/navigation/route-params';

function ReportReview({ reportId, reportCase }: { reportId: string; reportCase: ReportCase }) {
  const { t } = useTranslation();
  const { formatAge } = useDateFormat();
  const { targetType, author, reports, reportCount } = reportCase;
  // The copies differ when the author edited the content between two reports.
  const contentCopies = [...new Set(reports.map(({ contentCopy }) => contentCopy))];
  return (
    <Screen
      title={t('moderation.caseTitles.report')}
      subtitle={t(`moderation.targets.${targetType}`)}
      offlineDetail={t('moderation.needsConnection')}
      footer={<ReportActions reportId={reportId} reportCase={reportCase} />}
    >
      <ScrollContent>
        <RowGroup>
          {author && <AccountRow account={author} />}
          {contentCopies.map((contentCopy) => (
            <Text key={contentCopy} selectable className="py-3.5">
              {contentCopy}
            </Text>
          ))}
        </RowGroup>
        <Text variant="caption" color="muted">
          {t('moderation.copyNotice')}
        </Text>
        <Section title={t('moderation.reportCount', { count: reportCount })}>
          <RowGroup>
            {reports.map(({ id, reason, reporterName, createdAt }) => (
              <Row
                key={id}
                title={t(`safety.reasons.${reason}`)}
                subtitle={`${reporterName} · ${formatAge(createdAt)}`}
                leading={<IconSquare icon="flag" tone="danger" />}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export function ReportCaseScreen({ route }: RouteProps<'ReportCase'>) {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const query = useReportCase(caseId);
  return (
    <QueryScreen title={t('moderation.caseTitles.report')} query={query}>
      {(reportCase) => <ReportReview reportId={caseId} reportCase={reportCase} />}
    </QueryScreen>
  );
}
