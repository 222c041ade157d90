import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { QueryContent } from '@/components/ui/query-content';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { GUTTER } from '@/constants/theme';
import { useProofPhoto } from '@/hooks/moderation/use-proof-photo';

const ENLARGED_SCALE = 2.5;

/** An enlarged photo scrolls sideways, so that small print is legible. */
export function ProofPhotoCard({ claimId }: { claimId: string }) {
  const { t } = useTranslation();
  const query = useProofPhoto(claimId);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const fittedWidth = useWindowDimensions().width - 2 * GUTTER;
  const width = isEnlarged ? fittedWidth * ENLARGED_SCALE : fittedWidth;
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-64" />
    </Skeleton>
  );
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ base64 }) => (
        <View className="overflow-hidden rounded-card bg-surface">
          <ScrollView horizontal>
            <Image
              source={{ uri: `data:image/jpeg;base64,${base64}` }}
              accessibilityLabel={t('claims.photo.label')}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              // A very narrow image would otherwise push the rest of the case far down the page.
              onLoad={({ source }) => setAspectRatio(Math.max(source.width / source.height, 0.5))}
              style={{ width, height: width / aspectRatio }}
            />
          </ScrollView>
          <View className="absolute end-2 top-2">
            <IconButton
              icon={isEnlarged ? 'zoomOut' : 'zoomIn'}
              label={t(isEnlarged ? 'moderation.claim.shrinkPhoto' : 'moderation.claim.enlargePhoto')}
              onPress={() => setIsEnlarged(!isEnlarged)}
            />
          </View>
        </View>
      )}
    </QueryContent>
  );
}
