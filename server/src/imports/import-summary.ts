/** The input as a whole is refused, and nothing is written. The message names the cause for the operator. */
export class ImportRefusedError extends Error {}

export interface ImportProblem {
  /** Such as `row 12` or a file path. */
  location: string;
  message: string;
}

export interface ImportSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  removedCount: number;
  rejectedCount: number;
  problems: ImportProblem[];
}
