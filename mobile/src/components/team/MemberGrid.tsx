import { matchesSearch } from '@benchpot/domain/rules/names';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Teammate } from '../../stores/team';
import { fill, outline } from '../../theme';
import { useIsCramped, useIsWide } from '../../theme/layout';
import { Field, useField, type FieldProps } from '../form/Field';
import { Avatar } from '../ui/Avatar';
import { SearchBox } from '../ui/Input';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';

const SEARCHABLE_FROM = 25;

interface Props {
  label: string;
  members: readonly Teammate[];
  value: readonly string[];
  onChange: (memberIds: string[]) => void;
  error?: string;
}

/** A grid of faces to pick any number of members from. */
function MemberGrid({ label, members, value, onChange, error }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const cell = [styles.cell, useIsWide() && styles.wideCell, useIsCramped() && styles.crampedCell];
  const hasEveryone = members.every(member => value.includes(member.id));
  return (
    <Field
      label={value.length > 0 ? t('common.selected', { label, count: value.length }) : label}
      error={error}
      action={{
        label: t(hasEveryone ? 'common.nobody' : 'common.everyone'),
        onPress: () => onChange(hasEveryone ? [] : members.map(member => member.id)),
      }}
    >
      {members.length >= SEARCHABLE_FROM && (
        <SearchBox label={t('common.findMember')} value={search} onChangeText={setSearch} />
      )}
      <View style={styles.grid}>
        {members
          .filter(member => matchesSearch(member.name, search))
          .map(member => {
            const picked = value.includes(member.id);
            return (
              <View key={member.id} style={cell}>
                <Press
                  role="checkbox"
                  aria-label={member.label}
                  aria-checked={picked}
                  onPress={() =>
                    onChange(picked ? value.filter(id => id !== member.id) : [...value, member.id])
                  }
                  style={[styles.face, fill(picked ? 'blue' : 'paper')]}
                >
                  <Avatar of={member} />
                  <Text
                    variant="small"
                    colour={picked ? 'paper' : 'ink'}
                    align="center"
                    numberOfLines={/[ -]/.test(member.shortName) ? 2 : 1}
                  >
                    {member.shortName}
                  </Text>
                </Press>
              </View>
            );
          })}
      </View>
    </Field>
  );
}

export function MemberGridField<Values extends FieldValues>({
  form,
  name,
  label,
  members,
}: FieldProps<Values> & Pick<Props, 'members'>) {
  const { value, onChange, error } = useField(form, name);
  return (
    <MemberGrid
      label={label}
      members={members}
      value={(value ?? []) as string[]}
      onChange={onChange}
      error={error}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4, marginVertical: -2 },
  cell: { width: '25%', padding: 4 },
  wideCell: { width: '16.66%' },
  crampedCell: { width: '33.33%' },
  face: {
    ...outline,
    flexGrow: 1,
    paddingVertical: 8,
    paddingHorizontal: 2,
    alignItems: 'center',
    gap: 2,
  },
});
