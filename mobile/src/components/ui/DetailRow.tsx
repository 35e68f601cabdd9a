import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { copyText } from '../../feedback/sharing';
import { IconButton } from './Button';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** Truncates `value` to one line. For URLs, which have no usable break points. */
  isSingleLine?: boolean;
  /** Adds a button that copies this text to the clipboard. */
  copyValue?: string;
}

/** A labelled value, as a row of a `RowGroup`. */
export function DetailRow({ label, value, isSingleLine, copyValue }: Props) {
  const { t } = useTranslation();
  return (
    <Inline style={styles.row}>
      <Stack gap={1} grow>
        <Text variant="label">{label}</Text>
        <Text variant="strong" selectable numberOfLines={isSingleLine ? 1 : undefined}>
          {value}
        </Text>
      </Stack>
      {copyValue !== undefined && (
        <IconButton
          icon={Copy}
          label={t('common.copy', { label })}
          onPress={() => copyText(copyValue)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingLeft: 12, paddingRight: 4, paddingVertical: 6 },
});
