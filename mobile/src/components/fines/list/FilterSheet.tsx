import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFineRules } from '../../../api/fines';
import { useTeam } from '../../../stores/team';
import { DatePicker } from '../../form/DateField';
import { Field } from '../../form/Field';
import { Select } from '../../form/SelectField';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { Inline } from '../../ui/Stack';
import type { FineFilter, FineFilterProps } from './fineFilter';

const STATUSES = ['unpaid', 'contested', 'processing', 'paid', 'void'] as const;

function useFilterOptions() {
  const { t } = useTranslation();
  const team = useTeam();
  const rules = useFineRules().data?.items ?? [];
  const members = team.isAdmin ? [...team.members, ...team.formerMembers] : team.members;
  return {
    statuses: [
      { value: undefined, label: t('common.all') },
      ...STATUSES.map(value => ({ value, label: t(`charge.states.${value}`) })),
    ],
    members: [
      { value: undefined, label: t('common.everyone') },
      ...members.map(member => ({
        value: member.id,
        label: member.label,
        leading: <Avatar of={member} />,
      })),
    ],
    rules: [
      { value: undefined, label: t('fines.filter.anyRule') },
      ...rules.map(rule => ({ value: rule.id, label: rule.name })),
    ],
  };
}

export function FilterSheet({
  filter,
  onFilterChange,
  onClose,
}: FineFilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const options = useFilterOptions();
  const [draft, setDraft] = useState(filter);
  const isRangeReversed = !!draft.from && !!draft.to && draft.from > draft.to;

  function applyFilter(nextFilter: FineFilter) {
    onClose();
    onFilterChange(nextFilter);
  }

  return (
    <Sheet
      title={t('fines.filter.title')}
      onClose={onClose}
      footer={
        <Inline wrap>
          <Button look="plain" label={t('fines.filter.clear')} onPress={() => applyFilter({})} />
          <Button
            grow
            label={t('fines.filter.apply')}
            disabled={isRangeReversed}
            onPress={() => applyFilter(draft)}
          />
        </Inline>
      }
    >
      <Field label={t('fines.filter.status')}>
        <ChipGroup
          label={t('fines.filter.status')}
          options={options.statuses}
          value={draft.status}
          onChange={status => setDraft({ ...draft, status })}
        />
      </Field>
      <Field label={t('fines.filter.member')}>
        <Select
          label={t('fines.filter.member')}
          options={options.members}
          value={draft.memberId}
          onChange={memberId => setDraft({ ...draft, memberId })}
        />
      </Field>
      <Field label={t('fines.filter.rule')}>
        <Select
          label={t('fines.filter.rule')}
          options={options.rules}
          value={draft.sourceId}
          onChange={sourceId => setDraft({ ...draft, sourceId })}
        />
      </Field>
      <Field label={t('fines.filter.from')}>
        <DatePicker
          clearable
          label={t('fines.filter.from')}
          value={draft.from}
          onChange={from => setDraft({ ...draft, from: from ?? undefined })}
        />
      </Field>
      <Field
        label={t('fines.filter.to')}
        error={isRangeReversed ? t('fines.filter.rangeReversed') : undefined}
      >
        <DatePicker
          clearable
          label={t('fines.filter.to')}
          invalid={isRangeReversed}
          value={draft.to}
          onChange={to => setDraft({ ...draft, to: to ?? undefined })}
        />
      </Field>
    </Sheet>
  );
}
