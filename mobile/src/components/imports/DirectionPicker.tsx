import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/Chip';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  columnLabel: string;
  values: readonly string[];
  /** Undefined until the admin has answered. */
  outgoingValues: readonly string[] | undefined;
  onChange: (outgoingValues: string[]) => void;
}

/** Asks which values of a statement column mean outgoing money. It has no default answer. */
export function DirectionPicker({ columnLabel, values, outgoingValues, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('imports.columns.directionQuestion', { column: columnLabel });
  const selectedValues = outgoingValues ?? [];
  const toggleValue = (value: string) =>
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter(other => other !== value)
        : [...selectedValues, value],
    );

  return (
    <Stack gap={6}>
      <Text variant="heading" role="heading" aria-level={2}>
        {label}
      </Text>
      <Text variant="detail">{t('imports.columns.directionHint')}</Text>
      <Inline role="group" aria-label={label} gap={8} wrap>
        {values.map(value => (
          <Chip
            key={value}
            role="checkbox"
            label={value || t('imports.columns.emptyValue')}
            selected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
        <Chip
          role="checkbox"
          label={t('imports.columns.allIncoming')}
          selected={outgoingValues?.length === 0}
          onPress={() => onChange([])}
        />
      </Inline>
    </Stack>
  );
}
