import { Command, Option } from 'commander';
import {
  countOutcomes,
  evaluateCase,
  readEvaluationCases,
  type EvaluationOutcome,
} from '../assistant/retrieval/evaluate-retrieval.js';
import { RetrievalService } from '../assistant/retrieval/retrieval.service.js';
import { ACCESS_TIERS, type AccessTier } from '../library/library-item.entity.js';
import { parsePathArgument, runWithMigratedDatabase } from './command-support.js';

interface EvaluationOptions {
  tiers: AccessTier[];
  showMisses?: boolean;
}

function formatMiss({ question, expectedSections, citations }: EvaluationOutcome): string {
  return `${question} | expected ${expectedSections.join(' ') || 'no source'} | got ${citations.join(' ') || 'no source'}`;
}

export const evaluateAssistantCommand = new Command('evaluate-assistant')
  .description("measure the assistant's retrieval on labelled questions")
  .argument('<file>', 'JSON Lines with question and expectedSections', parsePathArgument)
  .addOption(new Option('--tiers <tiers...>', 'the readable library tiers').choices(ACCESS_TIERS).default(ACCESS_TIERS))
  .option('--show-misses', 'print each question with a wrong result')
  .action(async (path: string, { tiers, showMisses }: EvaluationOptions) => {
    const cases = await readEvaluationCases(path);
    await runWithMigratedDatabase(async ({ manager }) => {
      const retrieval = new RetrievalService(manager);
      const outcomes: EvaluationOutcome[] = [];
      const startTime = performance.now();
      for (const evaluationCase of cases) outcomes.push(await evaluateCase(retrieval, evaluationCase, tiers));
      const meanMilliseconds = Math.round((performance.now() - startTime) / Math.max(1, cases.length));

      for (const outcome of outcomes) if (showMisses && !outcome.isCorrect) console.log(formatMiss(outcome));
      console.log(`${cases.length} questions, ${meanMilliseconds} ms each on average.`);
      console.log(JSON.stringify(countOutcomes(outcomes)));
    });
  });
