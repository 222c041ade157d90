/** Returns the words of `text` without case, accents or apostrophes. The server builds `searchText` by the same rule. */
export function splitSearchWords(text: string): string[] {
  const decomposedText = text.replace(/['‘’ʼ`´]/g, '').normalize('NFKD');
  return (
    decomposedText
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}
