import { CURRENCIES } from '@benchpot/domain/rules/currencies';
import { findSport, SPORTS } from '@benchpot/domain/rules/sports';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTeamOptions } from '../../api/teamSettings';
import { Field, useField, type FieldProps } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { ChipGroup } from '../ui/Chip';
import { Input } from '../ui/Input';
import { getDeviceTimeZone } from './deviceDefaults';
import { formatTimeZone } from './labels';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;

const SPORT_CHOICES = [...SPORTS, 'other'] as const;
const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD', 'CHF', 'DKK', 'NOK', 'SEK'];

export function SportField<Values extends FieldValues>({ form, name }: Props<Values>) {
  const { t } = useTranslation();
  const field = useField(form, name);
  const sport = field.value as string;
  // Kept as state, so that the input stays open while "Rugby league" passes through "Rugby".
  const [isOtherSelected, setIsOtherSelected] = useState(!findSport(sport));
  const isOther = isOtherSelected || !findSport(sport);

  function selectSport(choice: (typeof SPORT_CHOICES)[number]) {
    if (choice === 'other' && isOther) return;
    setIsOtherSelected(choice === 'other');
    field.onChange(choice === 'other' ? '' : choice);
  }

  return (
    <Field label={t('teams.sport')} error={field.error}>
      <ChipGroup
        label={t('teams.sport')}
        options={SPORT_CHOICES.map(value => ({ value, label: t(`teams.sports.${value}`) }))}
        value={isOther ? 'other' : findSport(sport)}
        onChange={selectSport}
      />
      {isOther && (
        <Input
          ref={field.ref}
          label={t('teams.otherSport')}
          placeholder={t('teams.otherSport')}
          value={sport}
          onChangeText={field.onChange}
          invalid={!!field.error}
        />
      )}
    </Field>
  );
}

export function CurrencyField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  const currencies = useTeamOptions().data?.currencies;
  const namesByCode = new Map(currencies?.map(({ code, name }) => [code, name]));
  const selectedCode: string = props.form.watch(props.name);
  const options = [...new Set([selectedCode, ...COMMON_CURRENCIES, ...CURRENCIES])].map(code => {
    const name = namesByCode.get(code);
    return { value: code, label: name ? t('teams.currencyOption', { code, name }) : code };
  });
  return (
    <SelectField
      label={t('teams.currency')}
      hint={t('teams.currencyHint')}
      options={options}
      {...props}
    />
  );
}

export function TimeZoneField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  const timeZones = useTeamOptions().data?.timeZones ?? [];
  const [deviceZone] = useState(getDeviceTimeZone);
  const selectedZone: string = props.form.watch(props.name);
  const [region = ''] = selectedZone.split('/');
  const zonesInRegion = timeZones.filter(zone => zone.startsWith(region));
  const orderedZones = new Set([selectedZone, deviceZone, ...zonesInRegion, ...timeZones]);
  return (
    <SelectField
      label={t('teams.timeZone')}
      hint={t('teams.timeZoneHint')}
      options={[...orderedZones].map(zone => ({ value: zone, label: formatTimeZone(zone) }))}
      {...props}
    />
  );
}

export function IbanField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('teams.bank.iban')}
      hint={t('teams.bank.ibanHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      onSubmitEditing={props.form.submit}
      {...props}
    />
  );
}
