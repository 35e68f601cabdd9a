import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { platform } from '../../platform';
import { hardShadow, outline, palette, sizes } from '../../theme';
import { useIsWide } from '../../theme/layout';
import { IconButton } from './Button';
import { Inline } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is rendered: at the bottom of a phone, in the middle of a wide window. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [dragOffset, setDragOffset] = useState(0);
  const { SheetDragHandle } = platform();
  const position = { paddingBottom: insets.bottom, transform: [{ translateY: dragOffset }] };
  const titleRow = (
    <Inline style={styles.titleRow}>
      <Text variant="title" role="heading" aria-level={2} grow>
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Inline>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + 24 }]}
      >
        <View style={[styles.sheet, isWide && styles.dialog, position]}>
          {SheetDragHandle ? (
            <SheetDragHandle onDrag={setDragOffset} onDismiss={onClose}>{titleRow}</SheetDragHandle>
          ) : titleRow}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {!!footer && <View style={styles.content}>{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: palette.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    borderTopWidth: sizes.outline,
    borderColor: palette.ink,
    backgroundColor: palette.paper,
  },
  dialog: { ...outline, ...hardShadow(), maxWidth: 480, marginBottom: 24 },
  titleRow: { paddingLeft: sizes.gutter, paddingRight: 6, paddingVertical: 8 },
  content: { paddingHorizontal: sizes.gutter, paddingTop: 4, paddingBottom: 18, gap: 14 },
});
