import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../navigation/hooks';
import { palette, sizes } from '../../theme';
import { IconButton } from './Button';
import { Inline } from './Stack';
import { Text } from './Text';

export function TopBar({ children, actions }: { children: ReactNode; actions?: ReactNode }) {
  return (
    <View role="banner" style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <Inline style={styles.content}>
        <Inline grow>{children}</Inline>
        {!!actions && (
          <Inline gap={0} style={styles.flushIcons}>
            {actions}
          </Inline>
        )}
      </Inline>
    </View>
  );
}

interface Props {
  title: string;
  actions?: ReactNode;
  /** In place of the back arrow. */
  leading?: ReactNode;
}

export function TitleBar({ title, actions, leading }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <TopBar actions={actions}>
      {leading ?? (
        <View style={styles.flushIcons}>
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />
        </View>
      )}
      <Text variant="title" role="heading" aria-level={1} numberOfLines={1} grow>
        {title}
      </Text>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: sizes.outline,
    borderBottomColor: palette.ink,
    backgroundColor: palette.paper,
  },
  content: { minHeight: sizes.header - sizes.outline, paddingHorizontal: sizes.gutter },
  flushIcons: { marginHorizontal: -11 },
});
