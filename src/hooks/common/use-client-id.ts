import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns the id of the one row that a screen creates, the same on every retry. Use it where a replay updates the row,
 * and useRequestId elsewhere.
 */
export function useClientId(): string {
  const [id] = useState(randomUUID);
  return id;
}
