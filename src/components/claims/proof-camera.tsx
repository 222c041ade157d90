import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import type { CameraHandle, Photo } from '@/device/photos';
import { buildColorVariables, useAppearance } from '@/providers/appearance-provider';
import { useDevice } from '@/providers/environment-context';

interface ProofCameraProps {
  /** Called with `null` when the user cancels. */
  onClose: (photo: Photo | null) => void;
  onError: () => void;
}

/** A full-screen camera. */
export function ProofCamera({ onClose, onError }: ProofCameraProps) {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  function capturePhoto() {
    setIsCapturing(true);
    cameraRef.current?.takePhoto().then(onClose, onError);
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => onClose(null)}>
      <View
        className="flex-1 gap-4 bg-background px-5"
        style={[buildColorVariables(colors), { paddingTop: insets.top + 20, paddingBottom: insets.bottom + 12 }]}
      >
        <Text variant="label" role="heading" maxScale={1.3} className="text-center">
          {t('claims.photo.framing')}
        </Text>
        <View className="flex-1 overflow-hidden rounded-hero bg-inverse">
          <photos.CameraPreview
            ref={cameraRef}
            style={{ flex: 1 }}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        </View>
        <ButtonRow>
          <Button variant="surface" className="grow" label={t('common.cancel')} onPress={() => onClose(null)} />
          <Button
            icon="camera"
            className="grow"
            label={t('claims.photo.capture')}
            isDisabled={!isReady}
            isBusy={isCapturing}
            onPress={capturePhoto}
          />
        </ButtonRow>
      </View>
    </Modal>
  );
}
