import { useOpenUrl } from '@/hooks/common/use-open-url';
import { useEnvironment } from '@/providers/environment-context';
import { useLanguage } from '@/providers/language-provider';

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenLegalPage() {
  const { apiUrl } = useEnvironment();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (page: 'terms' | 'privacy' | 'support') => openUrl(`${apiUrl}/legal/${page}?language=${language}`);
}
