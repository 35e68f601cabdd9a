import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { restoreToast } from '../../feedback/toasts';
import { platform } from '../../platform';
import { hardShadow, outline, palette, sizes } from '../../theme';
import { useIsWide } from '../../theme/layout';
import { Button, IconButton } from './Button';
import { Panel } from './Panel';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Toasts } from './Toasts';

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

const UnsavedChecksContext = createContext<Set<() => boolean> | null>(null);

/** The enclosing sheet, if any, asks for confirmation when it is dismissed with unsaved changes. */
export function useSheetDiscardGuard(hasUnsavedChanges: () => boolean) {
  const unsavedChecks = use(UnsavedChecksContext);
  useEffect(() => {
    unsavedChecks?.add(hasUnsavedChanges);
    return () => void unsavedChecks?.delete(hasUnsavedChanges);
  }, [unsavedChecks, hasUnsavedChanges]);
}

/** Rendered inline, so that discarding does not dismiss two native modals in one commit. */
function DiscardPrompt({ onDiscard, onCancel }: { onDiscard: () => void; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <Panel colour="yellow" style={styles.prompt}>
      <Stack role="alert" gap={2}>
        <Text variant="strong">{t('common.discardTitle')}</Text>
        <Text>{t('common.discardMessage')}</Text>
      </Stack>
      <Inline wrap>
        <Button grow look="plain" label={t('common.notNow')} onPress={onCancel} />
        <Button grow look="danger" label={t('common.discard')} onPress={onDiscard} />
      </Inline>
    </Panel>
  );
}

/** Visible while it is mounted: a bottom sheet on a phone, a centred dialog in a wide window. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [dragOffset, setDragOffset] = useState(0);
  const [unsavedChecks] = useState(() => new Set<() => boolean>());
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  useEffect(() => restoreToast, []);

  function requestClose() {
    if ([...unsavedChecks].some(hasUnsavedChanges => hasUnsavedChanges())) setIsPromptVisible(true);
    else onClose();
  }

  const { SheetDragHandle } = platform();
  const safeArea = {
    paddingTop: insets.top + 24,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const position = { paddingBottom: insets.bottom, transform: [{ translateY: dragOffset }] };
  const titleRow = (
    <Inline align="flex-start" style={styles.titleRow}>
      <Text variant="title" role="heading" aria-level={2} grow style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
    </Inline>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, safeArea]}
      >
        <View style={[styles.sheet, isWide && styles.dialog, position]}>
          {SheetDragHandle ? (
            <SheetDragHandle onDrag={setDragOffset} onDismiss={requestClose}>
              {titleRow}
            </SheetDragHandle>
          ) : (
            titleRow
          )}
          <UnsavedChecksContext value={unsavedChecks}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {!!footer && (
              <View style={[styles.content, isPromptVisible && styles.hidden]}>{footer}</View>
            )}
          </UnsavedChecksContext>
          {isPromptVisible && (
            <DiscardPrompt onDiscard={onClose} onCancel={() => setIsPromptVisible(false)} />
          )}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
      {/* A native modal covers the app's root toast host. */}
      <Toasts />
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
  title: { paddingVertical: 9 },
  content: { paddingHorizontal: sizes.gutter, paddingTop: 4, paddingBottom: 18, gap: 14 },
  hidden: { display: 'none' },
  prompt: { marginHorizontal: sizes.gutter, marginBottom: 18 },
});
