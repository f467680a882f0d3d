import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Hero } from '../../components/Hero/Hero.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Screen } from '../../components/Screen/Screen.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { useCameraPermission } from '../../hooks/useInvoiceScan.js';
import { useServices } from '../../hooks/useServices.js';
import { CORNER_POSITIONS, styles } from './styles.js';

export function CaptureStep({ onCapture }) {
  const { images } = useServices();
  const isGranted = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const pickFromGallery = useAsyncAction(async () => {
    const uri = await images.pickImage('gallery');
    if (uri) {
      onCapture(uri);
    }
  });

  if (isGranted === false || hasCameraFailed) {
    return (
      <NoCamera cause={hasCameraFailed ? 'failed' : 'denied'} onPickImage={pickFromGallery.run} />
    );
  }
  return (
    <CameraScreen
      isGranted={isGranted}
      onCapture={onCapture}
      onError={() => setHasCameraFailed(true)}
      onPickImage={pickFromGallery.run}
    />
  );
}

function CameraScreen({ isGranted, onCapture, onError, onPickImage }) {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().camera;
  const isOnline = useIsOnline();
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const takePhoto = useAsyncAction(async () => onCapture(await viewfinderRef.current.takePhoto()));

  const controls = (
    <Row justify="space-around">
      <IconButton
        icon="image-outline"
        label={t('invoiceScan.capture.gallery')}
        onPress={onPickImage}
      />
      <Touchable
        aria-label={t('invoiceScan.capture.takePhoto')}
        disabled={!isReady}
        onPress={() => takePhoto.run()}
        style={styles.shutter}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      <IconButton
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        label={t(isTorchOn ? 'invoiceScan.capture.torchOff' : 'invoiceScan.capture.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </Row>
  );
  return (
    <Hero style={StyleSheet.absoluteFill}>
      <Screen title={t('invoiceScan.title')} isScrollable={false} footer={controls}>
        <Column isFlexible gap="md" style={styles.capture}>
          {!isOnline && (
            <Banner
              icon="cloud-off-outline"
              tone="neutral"
              message={t('invoiceScan.capture.offline')}
            />
          )}
          <View style={styles.frame}>
            {isGranted && (
              <Viewfinder
                ref={viewfinderRef}
                isTorchOn={isTorchOn}
                onReady={() => setIsReady(true)}
                onError={onError}
                style={StyleSheet.absoluteFill}
              />
            )}
            {CORNER_POSITIONS.map((position, index) => (
              <View key={index} style={[styles.corner, position]} />
            ))}
          </View>
          <AppText color="textMuted" align="center">
            {t('invoiceScan.capture.hint')}
          </AppText>
        </Column>
      </Screen>
    </Hero>
  );
}

function NoCamera({ cause, onPickImage }) {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Screen title={t('invoiceScan.title')}>
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title={t(`invoiceScan.${cause}.title`)}
        message={t(`invoiceScan.${cause}.message`)}
      >
        <Button
          icon="image-outline"
          label={t('invoiceScan.capture.gallery')}
          onPress={onPickImage}
        />
        {cause === 'denied' && (
          <Button
            variant="secondary"
            label={t('invoiceScan.denied.openSettings')}
            onPress={links.openSystemSettings}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
