/** An import that would remove more of the stored rows needs `--allow-removals`. */
export const MAX_REMOVED_PERCENTAGE = 10;

export function exceedsRemovalLimit(removedCount: number, storedCount: number): boolean {
  return removedCount * 100 > storedCount * MAX_REMOVED_PERCENTAGE;
}
