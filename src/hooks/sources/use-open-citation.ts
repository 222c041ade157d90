import { useNavigation } from '@react-navigation/native';

import type { Citation } from '@/api/generated/types.gen';
import { useOpenUrl } from '@/hooks/common/use-open-url';
import { useSession } from '@/providers/session-provider';

/** Returns a function that opens the reader, or the official site for a guest and for text that is not loaded. */
export function useOpenCitation() {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { account } = useSession();
  return ({ citation, asOf, officialUrl }: Citation) => {
    if (account && asOf) navigation.navigate('SourceReader', { citation });
    else if (officialUrl) openUrl(officialUrl);
  };
}
