import { describe, expect, it } from 'vitest';
import { ChecklistService } from '../../src/library/checklist.service.js';
import { buildSummary } from '../../src/library/survey-summary/build-summary.js';
import { formatPrintableText } from '../../src/library/survey-summary/printable-text.js';
import type { AssignmentResponse } from '../../src/training/training.schemas.js';
import { buildChecklistEdit, createChecklist, TICK } from '../factories/checklist-edits.js';
import { createFacility } from '../factories/facilities.js';
import { createMember } from '../factories/workspaces.js';
import { clock, createClient, getApp, useTestServer } from '../support/test-server.js';

useTestServer();

async function buildWorkspaceSummary(
  workspaceId: string,
  language: 'en' | 'es',
  assignments: AssignmentResponse[] = [],
) {
  const lines = await getApp().get(ChecklistService).listChecklistLines([workspaceId]);
  const facility = await createFacility();
  return buildSummary({ facility, authorName: 'Test Owner', lines, assignments, language, now: clock.getNow() });
}

describe('survey summary', () => {
  it.each(['en', 'es'])('is a PDF in language %s, whatever the script of a name', async (language) => {
    const { workspace, sendEdit } = await createChecklist();
    const manager = await createMember(workspace, 'manager', { displayName: 'Nguyễn 李 مريم 🌴 (x)\\' });
    await sendEdit(manager, buildChecklistEdit(TICK));

    const response = await createClient(manager).get(`/workspaces/${workspace.id}/survey-summary`).query({ language });

    expect(response.type).toBe('application/pdf');
    expect((response.body as Buffer).toString('latin1')).toMatch(
      new RegExp(`^%PDF-.*/Lang \\(${language}\\).*%%EOF`, 's'),
    );
  });

  it("gives an item's state, who and when, in Florida's time", async () => {
    const { workspace, sendChanges } = await createChecklist({ recurrence: { count: 1, unit: 'month' } });
    await sendChanges(TICK);

    const { tables } = await buildWorkspaceSummary(workspace.id, 'en');

    expect(tables[0]?.rows).toMatchObject([
      {
        statusLabel: 'Done',
        statusDetail: 'Next: Feb 15, 2027',
        personName: 'Test Owner',
        personDetail: expect.stringMatching(/^Jan 15, 2027, 12:01\sPM$/),
      },
    ]);
  });

  it('does not show a lapsed tick as done', async () => {
    const { workspace, sendChanges } = await createChecklist({ recurrence: { count: 1, unit: 'week' } });
    await sendChanges(TICK);
    clock.advanceTime({ days: 8 });

    const { tables } = await buildWorkspaceSummary(workspace.id, 'es');

    expect(tables[0]).toMatchObject({ detail: 'Hecho: 0 de 1', rows: [{ statusLabel: 'Atrasado' }] });
  });

  it('lists the completed training of a deleted account under "Former member"', async () => {
    const { workspace } = await createChecklist();
    const assignment: AssignmentResponse = {
      id: 'assignment-1',
      workspaceId: workspace.id,
      moduleId: 'porch-safety',
      moduleTitle: { en: 'Porch safety', es: 'Seguridad en el porche' },
      assignee: null,
      status: 'complete',
      isOverdue: false,
      dueDate: '2027-01-20',
      assignedAt: '2027-01-02T15:00:00.000Z',
      completedAt: '2027-01-10T15:00:00.000Z',
      lessons: [],
    };

    const { tables } = await buildWorkspaceSummary(workspace.id, 'en', [assignment]);

    expect(tables.at(-1)?.rows).toMatchObject([
      { title: 'Porch safety', statusLabel: 'Complete', personName: 'Former member' },
    ]);
  });
});

describe('formatPrintableText', () => {
  it.each([
    ['Jose\u0301 O’Neil-Nguyễn', 'José O’Neil-Nguyễn'],
    ['Ольга', 'Ольга'],
    ['Mei 李 🌴', 'Mei ? ?'],
    ['Ana\n\u202eLuz', 'Ana Luz'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(formatPrintableText(text)).toBe(expectedText);
  });
});
