import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PostForm } from '@/components/network/post-form';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import { useMemberships } from '@/hooks/members/use-memberships';
import { useSelectedMembership } from '@/hooks/members/use-selected-membership';

export function ComposePostScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const memberships = useMemberships();
  const selectedMembership = useSelectedMembership();
  const ownerships = memberships.data?.items.filter(({ role }) => role === 'owner') ?? [];
  const defaultOwnership = selectedMembership?.role === 'owner' ? selectedMembership : ownerships[0];

  if (defaultOwnership) return <PostForm ownerships={ownerships} defaultOwnership={defaultOwnership} />;
  return (
    <Screen backIcon="close" title={t('network.newPost')}>
      <ScrollContent>
        <QueryContent query={memberships}>
          {({ items }) => (
            <>
              <EmptyState
                illustration="locked"
                title={t('network.ownersOnlyTitle')}
                message={t(items.length > 0 ? 'network.memberMessage' : 'network.ownersOnlyMessage')}
              />
              <Button label={t('workspaces.findFacility')} onPress={() => openTab('Directory')} />
              <Button
                variant="surface"
                label={t('network.viewClaims')}
                onPress={() => navigation.navigate('MyClaims')}
              />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
