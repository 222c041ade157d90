/** Cuts `text` to `maxLength` between words where it can, never inside a surrogate pair, and marks the cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const wordEndIndex = text.lastIndexOf(' ', maxLength);
  return `${text.slice(0, wordEndIndex > 0 ? wordEndIndex : maxLength).replace(/\p{Surrogate}$/u, '')}…`;
}
