function splitName(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitName(displayName)[0] ?? displayName;
}

export function getInitials(displayName: string): string {
  const firstLetters = splitName(displayName).map((word) => Array.from(word)[0] ?? '');
  return firstLetters.slice(0, 2).join('').toUpperCase();
}
