/** Removes the punctuation and country code of a typed phone number. Any other character stays, and fails validation. */
export function normalizePhone(text: string): string {
  return text.replace(/[\s().+-]/g, '').replace(/^1(?=\d{10}$)/, '');
}

/** Adds `https://` to an address typed without a scheme. Another scheme stays, and fails validation. */
export function normalizeWebsite(text: string): string {
  const address = text.trim().replace(/^https:/i, 'https:');
  return address === '' || /^[a-z]+:/i.test(address) ? address : `https://${address}`;
}
