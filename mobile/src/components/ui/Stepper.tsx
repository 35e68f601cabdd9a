import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { InputFrame } from './Input';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function Stepper({ label, value, onChange, min, max }: Props) {
  const { t } = useTranslation();
  return (
    <InputFrame>
      <IconButton
        icon={Minus}
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, minWidth: 24 } });
