import { matchesSearch } from '@benchpot/domain/rules/names';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TickRow } from '../ui/Choices';
import { Icon } from '../ui/Icon';
import { InputFrame, SearchBox } from '../ui/Input';
import { RowGroup } from '../ui/ListRow';
import { Press } from '../ui/Press';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Field, useField, type FieldProps } from './Field';

const SEARCHABLE_FROM = 12;
const MOST_SHOWN = 60;

interface SelectOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface SelectProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(option =>
    matchesSearch(`${option.label} ${option.detail ?? ''}`, search),
  );
  return (
    <Sheet title={label} onClose={onClose}>
      {options.length >= SEARCHABLE_FROM && (
        <SearchBox label={t('common.search')} value={search} onChangeText={setSearch} />
      )}
      {matches.length === 0 ? (
        <Text colour="muted">{t('common.noMatches')}</Text>
      ) : (
        <RowGroup>
          {matches.slice(0, MOST_SHOWN).map(option => (
            <TickRow
              key={String(option.value)}
              single
              title={option.label}
              detail={option.detail}
              leading={option.leading}
              checked={option.value === value}
              onChange={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > MOST_SHOWN && <Text variant="detail">{t('common.searchForMore')}</Text>}
    </Sheet>
  );
}

/** One choice out of many, picked in a sheet. */
export function Select<Value>({ invalid, ...props }: SelectProps<Value> & { invalid?: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = props.options.find(option => option.value === props.value);
  const shown = chosen?.label ?? t('common.choose');
  return (
    <InputFrame invalid={invalid}>
      <Press
        aria-label={`${props.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={styles.select}
      >
        <Text colour={chosen ? 'ink' : 'muted'} numberOfLines={1} grow>
          {shown}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Press>
      {open && <SelectSheet {...props} onClose={() => setOpen(false)} />}
    </InputFrame>
  );
}

export function SelectField<Values extends FieldValues>({
  options,
  ...props
}: FieldProps<Values> & { options: readonly SelectOption<string | null>[] }) {
  const { value, onChange, error } = useField(props.form, props.name);
  return (
    <Field {...props} error={error}>
      <Select
        label={props.label}
        options={options}
        value={value}
        onChange={onChange}
        invalid={!!error}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  select: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
