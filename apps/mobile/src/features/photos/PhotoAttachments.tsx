import { LIMITS, type Photo } from '@study/shared';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, IconButton, Notice, Stack, Tag } from '@/components';
import { serverUrl } from '@/lib/server-url';
import { useProfile } from '@/stores/session';
import { size } from '@/theme';
import { AnswerPhoto } from './AnswerPhoto';
import { dropPhoto } from './photo-files';
import { CameraRefused, pickPhotos, type PhotoSource } from './pick';
import { queuePhoto, useUploads } from './uploads';

const STATE_TONES = { unsent: 'warn', sent: 'good', refused: 'bad' } as const;

interface AttachmentProps {
  photo: Photo;
  number: number;
  onRemove: () => void;
}

function Attachment({ photo: { id, url }, number, onRemove }: AttachmentProps): ReactNode {
  const { t } = useTranslation();
  const upload = useUploads((uploads) => uploads[id]);
  const uri = url ? serverUrl(url) : upload?.uri;
  const state = url ? 'sent' : (upload?.state ?? 'unsent');
  return (
    <Stack row>
      <Stack style={styles.thumbnail}>
        {uri ? <AnswerPhoto uri={uri} number={number} /> : null}
      </Stack>
      <Stack grow>
        <Tag tone={STATE_TONES[state]} label={t(`photos.${state}`, { number })} />
      </Stack>
      <IconButton icon="trash" label={t('photos.remove', { number })} onPress={onRemove} />
    </Stack>
  );
}

interface Props {
  photos: Photo[];
  onAdd: (id: string) => void;
  onRemove: (id: string) => void;
}

export function PhotoAttachments({ photos, onAdd, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const profileId = useProfile().id;
  const room = LIMITS.photosPerAnswer - photos.length;
  const { mutate, error } = useMutation({
    mutationFn: async (source: PhotoSource) => {
      for await (const uri of pickPhotos(source, room)) onAdd(await queuePhoto(profileId, uri));
    },
  });
  useEffect(() => {
    if (Platform.OS === 'android') mutate('interrupted');
  }, [mutate]);

  function remove(id: string): void {
    onRemove(id);
    void dropPhoto(profileId, id);
  }

  return (
    <Stack>
      {photos.map((photo, index) => (
        <Attachment
          key={photo.id}
          photo={photo}
          number={index + 1}
          onRemove={() => remove(photo.id)}
        />
      ))}
      {error && (
        <Notice tone="bad">
          {t(error instanceof CameraRefused ? 'photos.cameraRefused' : 'photos.failed')}
        </Notice>
      )}
      {room > 0 ? (
        <Stack row wrap gap="sm">
          <Button
            small
            kind="tint"
            icon="camera"
            label={t('photos.take')}
            style={styles.grow}
            onPress={() => mutate('camera')}
          />
          <Button
            small
            kind="tint"
            icon="image"
            label={t('photos.choose')}
            style={styles.grow}
            onPress={() => mutate('library')}
          />
        </Stack>
      ) : (
        <Notice>{t('photos.full', { count: LIMITS.photosPerAnswer })}</Notice>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.tabBar },
  grow: { flexGrow: 1 },
});
