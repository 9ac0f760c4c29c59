import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Press, Stack, Text, useAudience } from '@/components';
import { color, radius, space } from '@/theme';
import { DIGIT_ROWS, FULL_ROWS } from './keys';

/** Our own, because no phone's number pad has minus, fraction and power together. */
export const Keypad = memo(function Keypad({
  onKey,
}: {
  onKey: (input: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  return (
    <Stack gap="xs">
      {(isEarly ? DIGIT_ROWS : FULL_ROWS).map((row, index) => (
        <Stack key={index} row gap="xs">
          {row.map(({ input, face, name, span = 1 }) => (
            <Press
              key={input}
              aria-label={name ? t(`questions.keys.${name}`) : face}
              onPress={() => onKey(input)}
              // The basis makes a wide key cover the gaps of the columns that it spans.
              style={[
                styles.key,
                name && styles.sign,
                { flexGrow: span, flexBasis: (span - 1) * space.xs },
              ]}
            >
              {name === 'erase' ? (
                <Icon name="backspace" color={color.teal} size={isEarly ? space.xl : undefined} />
              ) : (
                <Text
                  variant={isEarly ? 'greeting' : face.length > 1 ? 'button' : 'title'}
                  color={name ? color.teal : color.ink}
                  maxFontSizeMultiplier={1.2}
                  selectable={false}
                >
                  {face}
                </Text>
              )}
            </Press>
          ))}
        </Stack>
      ))}
    </Stack>
  );
});

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: color.white,
    boxShadow: `inset 0 0 0 2px ${color.hairline}`,
  },
  sign: { backgroundColor: color.skyTint, boxShadow: [] },
});
