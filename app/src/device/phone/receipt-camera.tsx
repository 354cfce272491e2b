import { CameraView, useCameraPermissions } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AppState, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkPalette } from '@berlina/domain/core/palette';

import { type Action, Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { Row, Stack } from '@/components/common/layout';
import { OverlayHost } from '@/components/common/overlay-host';
import { SectionTitle } from '@/components/common/section-title';
import { radius, space } from '@/constants/layout';
import { PaletteContext } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';

import type { CameraProps } from '../views';
import { otherApps } from './other-apps';
import { photos } from './photos';

interface Props extends Pick<CameraProps, 'onCapture'> {
  gallery: Action;
}

function NoCamera({ message, remedy, gallery }: { message: string; remedy?: Action; gallery: Action }): ReactElement {
  return (
    <>
      <EmptyState icon="camera-off-outline" message={message} action={remedy} />
      <Button tall look="gold" {...gallery} />
    </>
  );
}

function Viewfinder({ onCapture, gallery }: Props): ReactElement {
  const t = useTranslate();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isLit, setLit] = useState(false);

  async function capture(): Promise<void> {
    const picture = await camera.current?.takePictureAsync();
    if (picture) onCapture(picture.uri);
  }

  if (state === 'failed') return <NoCamera message={t('camera.unavailable')} gallery={gallery} />;
  return (
    <>
      <View style={styles.view}>
        <CameraView
          ref={camera}
          enableTorch={isLit}
          onCameraReady={() => setState('ready')}
          onMountError={() => setState('failed')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Row spread>
        <Button round tall look="surface" {...gallery} />
        <Button
          round
          look="gold"
          icon="camera-outline"
          label={t('camera.shutter')}
          disabled={state !== 'ready'}
          onPress={capture}
          style={styles.shutter}
        />
        <Button
          round
          tall
          look={isLit ? 'tinted' : 'surface'}
          icon={isLit ? 'flashlight' : 'flashlight-off'}
          label={t(isLit ? 'camera.lightOff' : 'camera.lightOn')}
          onPress={() => setLit(!isLit)}
        />
      </Row>
    </>
  );
}

function ViewfinderIfAllowed(props: Props): ReactElement | null {
  const t = useTranslate();
  const [permission, ask, recheck] = useCameraPermissions({ request: true, get: false });

  useEffect(() => {
    const returns = AppState.addEventListener('change', (state) => state === 'active' && void recheck());
    return () => returns.remove();
  }, [recheck]);

  if (!permission) return null;
  if (permission.granted) return <Viewfinder {...props} />;
  const remedy = permission.canAskAgain
    ? { label: t('camera.allow'), onPress: ask }
    : { label: t('camera.openSettings'), onPress: () => otherApps.openSystemSettings?.() };
  return <NoCamera message={t('camera.refused')} remedy={remedy} gallery={props.gallery} />;
}

/** Fills the screen for as long as it is mounted. */
export function ReceiptCamera({ onCapture, onClose }: CameraProps): ReactElement {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const gallery: Action = {
    icon: 'image-outline',
    label: t('camera.gallery'),
    onPress: () => photos.choose().then((uri) => uri && onCapture(uri)),
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      backdropColor={darkPalette.background}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <PaletteContext value={darkPalette}>
        <Stack gap="lg" style={[styles.screen, insets]}>
          <SectionTitle title={t('camera.title')}>
            <Button round look="surface" icon="close" label={t('common.close')} onPress={onClose} />
          </SectionTitle>
          <ViewfinderIfAllowed onCapture={onCapture} gallery={gallery} />
        </Stack>
        <OverlayHost />
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', padding: space.lg },
  view: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  shutter: { width: 76, height: 76 },
});
