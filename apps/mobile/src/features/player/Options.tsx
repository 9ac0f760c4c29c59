import type { VideoQuality } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip, IconButton, Section, Sheet, Stack } from '@/components';
import type { Viewing } from './viewing';

const SPEEDS = [0.75, 1, 1.25, 1.5, 2];

interface Props {
  viewing: Viewing;
  qualities: VideoQuality[];
  quality: VideoQuality;
  onQuality: (quality: VideoQuality) => void;
  onOpen: () => void;
  hasCaptions: boolean;
  onCaptions: (hasCaptions: boolean) => void;
}

export function Options({ viewing, qualities, hasCaptions, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosenSpeed = useStore(viewing.store, ({ speed }) => speed);
  return (
    <>
      <IconButton
        kind="onDark"
        icon="settings"
        label={t('player.options')}
        onPress={() => {
          setOpen(true);
          props.onOpen();
        }}
      />
      <Sheet visible={isOpen} title={t('player.options')} onClose={() => setOpen(false)}>
        <Section title={t('player.speed')}>
          <Stack row wrap gap="sm">
            {SPEEDS.map((speed) => (
              <Chip
                key={speed}
                label={t('player.times', { speed })}
                selected={speed === chosenSpeed}
                onPress={() => viewing.setSpeed(speed)}
              />
            ))}
          </Stack>
        </Section>
        <Section title={t('player.quality')}>
          <Stack row wrap gap="sm">
            {qualities.map((quality) => (
              <Chip
                key={quality}
                label={t('player.lines', { quality })}
                selected={quality === props.quality}
                onPress={() => props.onQuality(quality)}
              />
            ))}
          </Stack>
        </Section>
        <Chip
          multiple
          icon="captions"
          label={t('player.captions')}
          selected={hasCaptions}
          onPress={() => props.onCaptions(!hasCaptions)}
        />
      </Sheet>
    </>
  );
}
