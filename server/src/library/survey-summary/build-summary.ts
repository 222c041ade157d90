import { FLORIDA_TIME_ZONE } from '../../common/calendar-date.js';
import type { Language } from '../../common/schemas.js';
import type { Facility } from '../../directory/facility.entity.js';
import type { AssignmentResponse } from '../../training/training.schemas.js';
import type { ChecklistLine } from '../checklist.service.js';
import type { ChecklistStatus } from '../derive-progress.js';
import { SUMMARY_STRINGS } from './summary-strings.js';

export interface SummaryInput {
  facility: Facility;
  authorName: string;
  lines: ChecklistLine[];
  assignments: AssignmentResponse[];
  language: Language;
  now: Date;
}

export interface SummaryRow {
  title: string;
  status: ChecklistStatus;
  statusLabel: string;
  statusDetail?: string;
  personName?: string;
  personDetail?: string;
}

export interface SummaryTable {
  title: string;
  detail: string;
  columnTitles: string[];
  rows: SummaryRow[];
  note?: string;
}

/** The text of the PDF, in one language. */
export interface SurveySummary {
  language: Language;
  title: string;
  facilityName: string;
  detailLines: string[];
  notice: string;
  totals: { status: ChecklistStatus; label: string; count: number }[];
  tables: SummaryTable[];
  footer: string;
}

const STATUSES: ChecklistStatus[] = ['done', 'to_do', 'overdue', 'not_applicable'];

function createLocalizer(language: Language) {
  const locale = `${language}-US`;
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: FLORIDA_TIME_ZONE,
  });
  return {
    ...SUMMARY_STRINGS[language],
    language,
    formatDate: (date: string) => dateFormat.format(new Date(date)),
    formatTime: (timestamp: string | Date) => timeFormat.format(new Date(timestamp)),
  };
}

type Localizer = ReturnType<typeof createLocalizer>;

function countLines(lines: ChecklistLine[], status: ChecklistStatus): number {
  return lines.filter((line) => line.status === status).length;
}

function buildChecklistRow({ item, progress, status }: ChecklistLine, localizer: Localizer): SummaryRow {
  const { dueOn, editor, editedAt } = progress;
  const row: SummaryRow = { title: item.title, status, statusLabel: localizer.statuses[status] };
  const isOpen = status === 'to_do' || status === 'overdue';
  if (dueOn && isOpen) row.statusDetail = localizer.formatDueDate(localizer.formatDate(dueOn));
  if (dueOn && status === 'done' && item.recurrence) {
    row.statusDetail = localizer.formatNextDueDate(localizer.formatDate(dueOn));
  }
  if (editedAt && !isOpen) {
    row.personName = editor?.displayName ?? localizer.formerMember;
    row.personDetail = localizer.formatTime(editedAt);
  }
  return row;
}

function buildChecklistTables(lines: ChecklistLine[], localizer: Localizer): SummaryTable[] {
  const groupIds = new Set(lines.map(({ item }) => item.checklistGroup?.id));
  return [...groupIds].map((groupId) => {
    const groupLines = lines.filter(({ item }) => item.checklistGroup?.id === groupId);
    const applicableCount = groupLines.length - countLines(groupLines, 'not_applicable');
    return {
      title: groupLines[0]?.item.checklistGroup?.title ?? '',
      detail: localizer.formatDoneCount(countLines(groupLines, 'done'), applicableCount),
      columnTitles: localizer.checklistColumns,
      rows: groupLines.map((line) => buildChecklistRow(line, localizer)),
    };
  });
}

function buildTrainingRow(assignment: AssignmentResponse, localizer: Localizer): SummaryRow {
  const { moduleTitle, assignee, status, isOverdue, dueDate, completedAt, lessons } = assignment;
  const openStatus = isOverdue ? 'overdue' : 'to_do';
  return {
    title: moduleTitle[localizer.language],
    status: completedAt ? 'done' : openStatus,
    statusLabel: localizer.trainingStatuses[isOverdue ? 'overdue' : status],
    statusDetail: localizer.formatDueDate(localizer.formatDate(dueDate)),
    personName: assignee?.displayName ?? localizer.formerMember,
    personDetail: completedAt
      ? localizer.formatTime(completedAt)
      : localizer.formatLessonCount(lessons.filter((lesson) => lesson.completedAt).length, lessons.length),
  };
}

function buildTrainingTable(assignments: AssignmentResponse[], localizer: Localizer): SummaryTable {
  const completeCount = assignments.filter(({ completedAt }) => completedAt).length;
  const isEmpty = assignments.length === 0;
  return {
    title: localizer.training,
    detail: isEmpty ? '' : localizer.formatDoneCount(completeCount, assignments.length),
    columnTitles: isEmpty ? [] : localizer.trainingColumns,
    rows: assignments.map((assignment) => buildTrainingRow(assignment, localizer)),
    note: isEmpty ? localizer.noTraining : localizer.trainingNotice,
  };
}

export function buildSummary({ facility, authorName, lines, assignments, language, now }: SummaryInput): SurveySummary {
  const localizer = createLocalizer(language);
  return {
    language,
    title: localizer.title,
    facilityName: facility.name,
    detailLines: [
      `${facility.street}, ${facility.city}, FL ${facility.zip}`,
      localizer.formatLicense(facility.licenseNumber),
      localizer.formatPreparedBy(authorName, localizer.formatTime(now)),
    ],
    notice: localizer.notice,
    totals: STATUSES.map((status) => ({ status, label: localizer.statuses[status], count: countLines(lines, status) })),
    tables: [...buildChecklistTables(lines, localizer), buildTrainingTable(assignments, localizer)],
    footer: `${facility.name} · ${localizer.footer}`,
  };
}
