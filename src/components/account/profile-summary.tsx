import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';

export function ProfileSummary({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-0.5">
      <Avatar name={profile.displayName} size={76} isOwn />
      <Text variant="subtitle" className="mt-2 text-center">
        {profile.displayName}
      </Text>
      <Text variant="detail" color="muted" className="max-w-full text-center">
        {profile.email}
      </Text>
      <View className="mt-1.5 flex-row flex-wrap justify-center gap-1.5">
        {profile.role === 'moderator' && <Badge tone="warning" icon="review" label={t('settings.moderator')} />}
        {profile.examPrepAccess && <Badge tone="violet" icon="study" label={t('settings.examPrep')} />}
        {profile.aiEligible && <Badge tone="info" icon="assistant" label={t('settings.assistant')} />}
      </View>
    </View>
  );
}
