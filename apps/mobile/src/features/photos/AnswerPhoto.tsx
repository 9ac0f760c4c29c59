import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton, Press, Screen } from '@/components';
import { color, radius } from '@/theme';

const MOST_ZOOM = 4;
const PAGE_SHAPE = 3 / 4;

/** A photo of handwriting. A tap opens it full screen, where it zooms and scrolls. */
export function AnswerPhoto({ uri, number }: { uri: string; number: number }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(PAGE_SHAPE);
  const [zoom, setZoom] = useState<number | null>(null);
  const title = t('photos.photo', { number });
  // A child's handwriting is not left in the cache of a teacher's phone.
  const photo = { source: uri, alt: title, cachePolicy: 'memory' } as const;
  const close = (): void => setZoom(null);

  return (
    <>
      <Press aria-label={t('photos.open', { number })} onPress={() => setZoom(1)}>
        <Image
          {...photo}
          style={[styles.photo, { aspectRatio }]}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </Press>
      {zoom !== null && (
        <Modal
          aria-label={title}
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={close}
        >
          <Screen
            world="player"
            layout="bleed"
            title={title}
            backIcon="close"
            onBack={close}
            actions={
              <>
                <IconButton
                  icon="zoomOut"
                  label={t('photos.zoomOut')}
                  disabled={zoom === 1}
                  onPress={() => setZoom(zoom - 1)}
                />
                <IconButton
                  icon="zoom"
                  label={t('photos.zoomIn')}
                  disabled={zoom === MOST_ZOOM}
                  onPress={() => setZoom(zoom + 1)}
                />
              </>
            }
          >
            <ScrollView>
              <ScrollView horizontal>
                <Image
                  {...photo}
                  allowDownscaling={false}
                  style={{ width: width * zoom, aspectRatio }}
                />
              </ScrollView>
            </ScrollView>
          </Screen>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.small, backgroundColor: color.hairline },
});
