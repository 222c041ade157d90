import { useState } from 'react';

import { findSensitiveData, type SensitiveMatch } from '@/lib/sensitive-data';

export interface SensitiveDataCheck {
  /** Calls `onSend` at once when `text` has no match, and otherwise once the user confirms in SensitiveDataSheet. */
  checkText: (text: string, onSend: () => void) => void;
  /** Empty while no warning is open. */
  matches: SensitiveMatch[];
  confirmSend: () => void;
  cancelSend: () => void;
}

export function useSensitiveDataCheck(): SensitiveDataCheck {
  const [warning, setWarning] = useState<{ matches: SensitiveMatch[]; onSend: () => void } | null>(null);
  return {
    matches: warning?.matches ?? [],
    checkText: (text, onSend) => {
      const matches = findSensitiveData(text);
      if (matches.length === 0) onSend();
      else setWarning({ matches, onSend });
    },
    confirmSend: () => {
      setWarning(null);
      warning?.onSend();
    },
    cancelSend: () => {
      setWarning(null);
    },
  };
}
