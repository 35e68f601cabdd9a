import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { sizes } from '../../theme';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Inline } from './Stack';
import { Text } from './Text';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  return (
    <Panel colour={type === 'error' ? 'red' : 'green'} raised style={styles.toast}>
      <Inline role="alert">
        <Icon icon={type === 'error' ? CircleAlert : Check} />
        <Text variant="strong" grow>
          {text1}
        </Text>
      </Inline>
    </Panel>
  );
}

const config = { success: renderToast, error: renderToast };

/** A toast covers the title bar, not the content that it reports on. Touches pass through it. */
export function Toasts() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Toast
        config={config}
        swipeable={false}
        topOffset={useSafeAreaInsets().top + sizes.outline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { width: '90%', maxWidth: 420, pointerEvents: 'none' },
  untouchable: { pointerEvents: 'none' },
});
