import type { DailyPlan } from '@study/engine';
import type { Profile } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RowGroup, Section, Stack, useAudience } from '@/components';
import { BlockRow } from './BlockRow';
import { BlockTile } from './BlockTile';
import { useBlocks } from './use-blocks';

export function TodayPlan({ plan, profile }: { plan: DailyPlan; profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const blocks = useBlocks(plan, profile);
  const isEarly = useAudience() === 'early';

  return (
    <Section title={t('home.today.title')}>
      {isEarly ? (
        <Stack row gap="sm" align="stretch">
          {blocks.map((block) => block.open && <BlockTile key={block.kind} block={block} />)}
        </Stack>
      ) : (
        <RowGroup>
          {blocks.map((block) => (
            <BlockRow key={block.kind} block={block} />
          ))}
        </RowGroup>
      )}
      {isEarly && blocks.some(({ sitting }) => sitting) && (
        <Notice tone="special" icon="book">
          {t('home.today.readWithGrownUp', { chapter: plan.read.chapter.title })}
        </Notice>
      )}
    </Section>
  );
}
