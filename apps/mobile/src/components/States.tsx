import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { messageOf, UnreachableError } from '@/lib/errors';
import { color, space } from '@/theme';
import { Mascot, type Mood } from './art/Mascot';
import { Button } from './Button';
import { Card } from './Card';
import { SkeletonList } from './Skeleton';
import { Text } from './Text';

interface EmptyProps {
  title: string;
  /** Say what to do next. */
  message?: string;
  mood?: Mood;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, message, mood = 'reading', action }: EmptyProps): ReactNode {
  return (
    <Card style={styles.state}>
      <Mascot mood={mood} size={132} />
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text color={color.muted} center>
          {message}
        </Text>
      ) : null}
      {action && <Button small {...action} />}
    </Card>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isCutOff = error instanceof UnreachableError;
  return (
    <EmptyState
      mood={isCutOff ? 'sleepy' : 'oops'}
      title={t(isCutOff ? 'kit.needsConnection' : 'kit.didNotLoad')}
      message={messageOf(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

interface LoadedProps<T> {
  query: { data: T | undefined; error: unknown; isFetching?: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** A query's content, even if it could not be refreshed; until then a skeleton, or what failed. */
export function Loaded<T>({
  query,
  skeleton = <SkeletonList />,
  children,
}: LoadedProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return skeleton;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', padding: space.gutter },
});
