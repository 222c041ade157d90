import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { rebuildSearchIndex } from '../../../src/assistant/retrieval/rebuild-search-index.js';
import { createLegalSection } from '../../factories/content.js';
import { runCli } from '../../support/run-cli.js';
import { createTemporaryDirectory } from '../../support/temporary-directory.js';
import { getManager, useTestServer } from '../../support/test-server.js';

useTestServer();

async function runEvaluation(lines: string[]) {
  const directory = await createTemporaryDirectory({ 'questions.jsonl': `${lines.join('\n')}\n` });
  const result = await runCli('evaluate-assistant', join(directory, 'questions.jsonl'));
  return { ...result, lastLine: result.stdout.trimEnd().split('\n').at(-1) ?? '' };
}

describe('evaluate-assistant', () => {
  it('prints the counts as JSON on its last line', async () => {
    await createLegalSection({ citation: '999.01' });
    await rebuildSearchIndex(getManager());
    const cases = [
      { question: 'When must the porch light be on?', expectedSections: ['999.02', '999.01'] },
      { question: 'When must the porch light be on?', expectedSections: ['999.0'] },
      { question: 'Must the porch light be on?', expectedSections: ['999.02'] },
      { question: 'Must the porch light be on?', expectedSections: [] },
      { question: 'Who won the regatta?', expectedSections: [] },
    ];

    const { lastLine } = await runEvaluation(cases.map((evaluationCase) => JSON.stringify(evaluationCase)));

    expect(JSON.parse(lastLine)).toEqual({ answerableCount: 3, hitCount: 1, unanswerableCount: 2, refusedCount: 1 });
  });

  it('names the line of an invalid case', async () => {
    const result = await runEvaluation(['{"question": "Why?", "expectedSections": []}', '{"question": "Why?"}']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('questions.jsonl:2: expected JSON') });
  });

  it('finds the content that import-content indexed', async () => {
    await runCli('import-content');

    const { lastLine } = await runEvaluation([
      '{"question": "Can we admit a bedsore?", "expectedSections": ["59A-36.006"]}',
    ]);

    expect(JSON.parse(lastLine)).toMatchObject({ hitCount: 1 });
  });
});
