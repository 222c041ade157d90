import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { IconSquare } from '@/components/ui/icon-square';
import { Text } from '@/components/ui/text';
import type { Photo } from '@/device/photos';
import { usePhotoCapture } from '@/hooks/claims/use-photo-capture';
import { useDevice } from '@/providers/environment-context';

import { ProofCamera } from './proof-camera';

const BUTTON_PROPS = { variant: 'secondary', size: 'small', className: 'grow' } as const;

interface ProofPhotoFieldProps {
  value: Photo | undefined;
  onChange: (photo: Photo) => void;
  error?: string;
}

export function ProofPhotoField({ value, onChange, error }: ProofPhotoFieldProps) {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const { status, openCamera, pickPhoto, acceptPhoto, reportFailure } = usePhotoCapture(onChange);
  return (
    <Field label={t('claims.photo.label')} hint={t('claims.photo.hint')} error={error}>
      <Card className="gap-3">
        {value ? (
          <View className="h-56 overflow-hidden rounded-control bg-neutral-tint">
            <Image
              source={{ uri: value.uri }}
              accessibilityLabel={t('claims.photo.label')}
              contentFit="contain"
              cachePolicy="none"
              style={{ flex: 1 }}
            />
          </View>
        ) : (
          <View className="flex-row items-center gap-3">
            <IconSquare icon="license" />
            <Text variant="detail" color="muted" className="flex-1">
              {t('claims.photo.prompt')}
            </Text>
          </View>
        )}
        {status === 'denied' && (
          <Banner
            tone="warning"
            icon="camera"
            message={t('claims.photo.denied')}
            action={{ label: t('common.openSettings'), onPress: () => void linking.openSettings() }}
          />
        )}
        {status === 'failed' && <Banner tone="danger" icon="error" message={t('claims.photo.failed')} />}
        <ButtonRow>
          <Button
            {...BUTTON_PROPS}
            icon="camera"
            label={t(value ? 'claims.photo.retake' : 'claims.photo.take')}
            onPress={openCamera}
          />
          <Button {...BUTTON_PROPS} icon="photo" label={t('claims.photo.choose')} onPress={pickPhoto} />
        </ButtonRow>
      </Card>
      {status === 'camera_open' && <ProofCamera onClose={acceptPhoto} onError={reportFailure} />}
    </Field>
  );
}
