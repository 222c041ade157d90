import { useEffect } from 'react';

import { updateProfile } from '@/api/generated/sdk.gen';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useDevice } from '@/providers/environment-context';
import { useLanguage } from '@/providers/language-provider';
import { useAccount } from '@/providers/session-provider';
import { saveSessionProfile } from '@/stores/session-storage';

import { useProfile } from './use-profile';

/** Keeps the stored profile current, and the language of the user's e-mail equal to the app's. */
export function useProfileSync(): void {
  const { client } = useAccount();
  const { crashReporter } = useDevice();
  const profile = useProfile();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const shouldSendLanguage = isOnline && profile.language !== language && !profile.deletionRequestedAt;

  useEffect(() => {
    saveSessionProfile(profile).catch(crashReporter.recordError);
  }, [profile, crashReporter]);

  useEffect(() => {
    // A failure needs no message: the next launch or reconnection sends the language again.
    if (shouldSendLanguage) void updateProfile({ client, body: { language }, throwOnError: false });
  }, [client, language, shouldSendLanguage]);
}
