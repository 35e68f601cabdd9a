import type { StatementLayout, StatementTable } from '@benchpot/domain/contract/imports';
import { decimalsOf } from '@benchpot/domain/rules/currencies';
import {
  COLUMN_ROLES,
  type AmountUnit,
  type ColumnRole,
  type DecimalMark,
} from '@benchpot/domain/rules/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Field } from '../form/Field';
import { Select } from '../form/SelectField';
import { Callout, Hint } from '../ui/Callout';
import { ChipGroup, type OneOfProps } from '../ui/Chip';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DirectionPicker } from './DirectionPicker';
import { ImportFooter } from './ImportFooter';

function Question<Value>(props: OneOfProps<Value>) {
  return (
    <Stack gap={6}>
      <Text variant="heading" role="heading" aria-level={2}>
        {props.label}
      </Text>
      <ChipGroup {...props} />
    </Stack>
  );
}

interface Props {
  table: StatementTable;
  /** Why the server needs the admin's choice. Null when the admin opened the editor. */
  warning: string | null;
  onSubmit: (layout: StatementLayout) => Promise<void>;
}

export function ColumnEditor({ table, warning, onSubmit }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const formatMoney = useMoney();
  const { currency } = useTeam();
  const [layout, setLayout] = useState(table.layout);
  const { columns, ambiguousDate, ambiguousAmount, integerAmount, directionQuestion } = table;
  const { directionAnswer } = layout;
  const outgoingValues =
    directionAnswer?.columnIndex === directionQuestion?.columnIndex
      ? directionAnswer?.outgoingValues
      : undefined;
  const getColumnLabel = (index: number) =>
    columns[index]?.heading || t('imports.columns.unnamed', { number: index + 1 });
  const roleOptions = COLUMN_ROLES.map(role => ({
    value: role,
    label: t(`imports.columns.roles.${role}`),
  }));

  /** Moves `newRole` away from the column that had it. Only `text` can be in several columns. */
  function assignRole(columnIndex: number, newRole: ColumnRole) {
    const roles = columns.map((_, index) => {
      const role = layout.roles[index] ?? 'ignored';
      if (index === columnIndex) return newRole;
      return role === newRole && role !== 'text' ? 'ignored' : role;
    });
    setLayout({ ...layout, roles });
  }

  return (
    <Screen
      title={t('imports.columns.title')}
      footer={
        <ImportFooter
          label={t('imports.columns.continue')}
          isDisabled={!!directionQuestion && !outgoingValues}
          onSubmit={() => onSubmit(layout)}
        />
      }
    >
      {!!warning && <Callout colour="yellow" message={warning} />}
      {directionQuestion && (
        <DirectionPicker
          columnLabel={getColumnLabel(directionQuestion.columnIndex)}
          values={directionQuestion.values}
          outgoingValues={outgoingValues}
          onChange={values =>
            setLayout({
              ...layout,
              directionAnswer: {
                columnIndex: directionQuestion.columnIndex,
                outgoingValues: values,
              },
            })
          }
        />
      )}
      <Hint>{t('imports.columns.remembered')}</Hint>
      {ambiguousDate && (
        <Question
          label={t('imports.columns.dateQuestion', { value: ambiguousDate.cell })}
          options={ambiguousDate.readings.map(({ dateOrder, date }) => ({
            value: dateOrder,
            label: dates.day(date, 'withYear'),
          }))}
          value={layout.dateOrder}
          onChange={dateOrder => setLayout({ ...layout, dateOrder })}
        />
      )}
      {!!ambiguousAmount && (
        <Question<DecimalMark>
          label={t('imports.columns.amountQuestion')}
          options={[
            { value: '.', label: t('imports.columns.decimalPoint') },
            { value: ',', label: t('imports.columns.decimalComma') },
          ]}
          value={layout.decimalMark}
          onChange={decimalMark => setLayout({ ...layout, decimalMark })}
        />
      )}
      {integerAmount !== null && (
        <Question<AmountUnit>
          label={t('imports.columns.unitQuestion', { value: integerAmount })}
          options={[
            { value: 'major', label: formatMoney(integerAmount * 10 ** decimalsOf(currency)) },
            { value: 'minor', label: formatMoney(integerAmount) },
          ]}
          value={layout.amountUnit}
          onChange={amountUnit => setLayout({ ...layout, amountUnit })}
        />
      )}
      <Text variant="heading" role="heading" aria-level={2}>
        {t('imports.columns.section')}
      </Text>
      {columns.map(({ samples }, index) => {
        const label = getColumnLabel(index);
        const role = layout.roles[index] ?? 'ignored';
        if (samples.length === 0 && role === 'ignored') return null;
        return (
          <Field key={index} label={label}>
            <Text variant="detail" numberOfLines={2}>
              {samples.join('  ·  ')}
            </Text>
            <Select
              label={label}
              options={roleOptions}
              value={role}
              onChange={newRole => assignRole(index, newRole)}
            />
          </Field>
        );
      })}
    </Screen>
  );
}
