import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { color, radius, space } from '@/theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  /** What the dialog asks about. Its label says what will happen. */
  confirm?: ComponentProps<typeof Button>;
  dismissLabel?: string;
  onDismiss: () => void;
  children?: ReactNode;
}

/** In place of `Alert.alert`, which does nothing in a browser. */
export function Dialog({
  visible,
  title,
  message,
  confirm,
  dismissLabel,
  onDismiss,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Portal>
      <PaperDialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView
          role="dialog"
          aria-modal
          aria-label={title}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <Text variant="title" role="heading" center>
            {title}
          </Text>
          {message ? (
            <Text color={color.muted} center>
              {message}
            </Text>
          ) : null}
          {children}
          {confirm && <Button {...confirm} style={styles.confirm} />}
          <Button
            small
            kind="quiet"
            label={dismissLabel ?? t(confirm ? 'common.cancel' : 'common.close')}
            onPress={onDismiss}
          />
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.sheet,
  },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.md, gap: space.sm },
  confirm: { marginTop: space.gap },
});
