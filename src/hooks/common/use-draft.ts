import { DRAFTS } from '@/stores/drafts';

import { useAccountStore } from './use-account-store';

/** Text state that survives leaving the screen and restarting the app. Setting it to '' deletes the draft. */
export function useDraft(draftKey: string): [string, (text: string) => void] {
  const [{ texts }, setDrafts] = useAccountStore(DRAFTS);

  function setText(text: string) {
    setDrafts((state) => {
      const entries = Object.entries({ ...state.texts, [draftKey]: text });
      return { texts: Object.fromEntries(entries.filter(([, draft]) => draft !== '')) };
    });
  }

  return [texts[draftKey] ?? '', setText];
}
