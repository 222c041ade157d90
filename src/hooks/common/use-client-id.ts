import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns the id for a row that this screen creates. It stays the same across retries, so a retry makes no duplicate. */
export function useClientId(): string {
  const [id] = useState(randomUUID);
  return id;
}
