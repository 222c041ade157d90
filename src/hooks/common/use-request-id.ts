import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that adds a client id to a request body. Equal bodies get the same id, so a retry makes no
 * duplicate. An edited body gets a new one: as a replay it would succeed without storing the edit.
 */
export function useRequestId() {
  const [idsByBody] = useState(() => new Map<string, string>());
  return <Body extends object>(body: Body): Body & { id: string } => {
    const key = JSON.stringify(body);
    const id = idsByBody.get(key) ?? randomUUID();
    idsByBody.set(key, id);
    return { ...body, id };
  };
}
