import type { Facility } from '@/api/generated/types.gen';

const MAX_LINE_BYTES = 75;

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

function countUtf8Bytes(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return 1 + [0x80, 0x800, 0x10000].filter((threshold) => codePoint >= threshold).length;
}

/** RFC 6350, section 3.2: at most 75 octets a line, and no break inside a character. */
function foldLine(line: string): string {
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    if (byteCount + countUtf8Bytes(character) > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += countUtf8Bytes(character);
  }
  return foldedLine;
}

/** Declares version 3.0, which the contacts apps of both platforms import. Its escaping and folding are those of 4.0. */
export function buildVCard({ name, street, city, zip, phone }: Facility, note: string): string {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:;;;;',
    `FN:${escapeText(name)}`,
    `ORG:${escapeText(name)}`,
    'X-ABShowAs:COMPANY',
    ...(phone ? [`TEL;TYPE=WORK,VOICE:+1${phone}`] : []),
    `ADR;TYPE=WORK:;;${[street, city, 'FL', zip, 'USA'].map(escapeText).join(';')}`,
    `NOTE:${escapeText(note)}`,
    'END:VCARD',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
