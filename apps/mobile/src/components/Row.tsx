import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Switch } from 'react-native-paper';
import { color, radius, size, space, tone as tones, type Tone } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { Stack } from './Stack';
import { Text } from './Text';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted tile. */
export function IconTile({
  icon,
  tone = 'info',
  size: side = size.iconSlot,
}: IconTileProps): ReactNode {
  const { ground, text } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius: side / 3, backgroundColor: ground },
      ]}
    >
      <Icon name={icon} color={text} size={side * 0.58} />
    </View>
  );
}

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of an icon: subject art, an avatar, a ring. */
  leading?: ReactNode;
  value?: string;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack grow gap="xxs">
        <Text variant="section" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={color.muted}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text color={color.muted} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevronRight" color={color.outline} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Press onPress={onPress} style={styles.row}>
      {content}
    </Press>
  );
}

type SwitchRowProps = Pick<Props, 'title' | 'detail' | 'icon' | 'tone'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const toggle = (
    <Switch aria-label={row.title} value={value} onValueChange={onChange} hitSlop={space.gap} />
  );
  return <Row {...row} trailing={toggle} />;
}

/** Rows in one white card, with hairlines between. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.md,
    borderRadius: radius.card,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
  group: { padding: 0, gap: 0 },
  divider: { height: 1, marginHorizontal: space.md },
});
