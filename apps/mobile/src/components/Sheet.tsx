import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, size, space } from '@/theme';
import { IconButton } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. The modal around it holds the focus and hears Back. */
export function Sheet({ visible, title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - size.column) / 2);
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + space.xl}
            onClose={onClose}
            style={{ marginHorizontal }}
            backgroundStyle={styles.sheet}
            handleIndicatorStyle={styles.handle}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Stack style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
                <Stack row>
                  <Text variant="heading" role="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </Stack>
                {children}
              </Stack>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  sheet: {
    backgroundColor: color.paper,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { backgroundColor: color.outline, width: space.xl },
  content: { paddingHorizontal: space.gutter },
  title: { flex: 1 },
});
