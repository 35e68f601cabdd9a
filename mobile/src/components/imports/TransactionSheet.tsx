import type { StatementTransaction } from '@benchpot/domain/contract/imports';
import { MAX_LINE_TITLE_LENGTH } from '@benchpot/domain/rules/imports';
import { getCashKind, isRecordable, type Decision } from '@benchpot/domain/rules/statementReview';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Field } from '../form/Field';
import { Select } from '../form/SelectField';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Callout, Hint } from '../ui/Callout';
import { Input } from '../ui/Input';
import { Segmented } from '../ui/Segmented';
import { Sheet, useSheetDiscardGuard } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useDefaultTitles } from './useDefaultTitles';

type Target = 'member' | 'cashBook' | 'skip';

function getInitialTarget(
  { duplicate, amountCents }: StatementTransaction,
  decision: Decision,
): Target {
  if (decision.isTicked) return decision.memberId ? 'member' : 'cashBook';
  if (duplicate) return 'skip';
  return decision.memberId || amountCents > 0 ? 'member' : 'cashBook';
}

interface MemberSelectProps {
  value: string | null;
  onChange: (memberId: string | null) => void;
  error?: string;
}

function MemberSelect({ value, onChange, error }: MemberSelectProps) {
  const { t } = useTranslation();
  const { members, formerMembers } = useTeam();
  const label = t('imports.line.member');
  const options = [...members, ...formerMembers].map(member => ({
    value: member.id,
    label: member.label,
    detail: member.status === 'removed' ? t('common.formerMember') : undefined,
    leading: <Avatar of={member} />,
  }));
  return (
    <Field label={label} error={error}>
      <Select label={label} options={options} value={value} onChange={onChange} invalid={!!error} />
    </Field>
  );
}

interface TitleInputProps {
  transaction: StatementTransaction;
  value: string;
  isDirty: boolean;
  onChange: (title: string) => void;
}

function TitleInput({ transaction, value, isDirty, onChange }: TitleInputProps) {
  const { t } = useTranslation();
  useSheetDiscardGuard(() => isDirty);
  const defaultTitles = useDefaultTitles();
  const label = t('imports.line.cashTitle');
  const bankName = transaction.name.slice(0, MAX_LINE_TITLE_LENGTH);
  return (
    <Field
      label={label}
      hint={t('imports.line.cashTitleHint')}
      action={
        !!bankName && { label: t('imports.line.useBankName'), onPress: () => onChange(bankName) }
      }
    >
      <Input
        label={label}
        value={value}
        onChangeText={onChange}
        placeholder={defaultTitles[getCashKind(transaction)]}
        maxLength={MAX_LINE_TITLE_LENGTH}
      />
    </Field>
  );
}

interface Props {
  transaction: StatementTransaction;
  decision: Decision;
  onChange: (change: Partial<Decision>) => void;
  onClose: () => void;
}

/** Shows a transaction in full, and lets the admin choose how to record it. */
export function TransactionSheet({ transaction, decision, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const dates = useDates();
  const [target, setTarget] = useState(getInitialTarget(transaction, decision));
  const [memberId, setMemberId] = useState(decision.memberId);
  const [title, setTitle] = useState(decision.title);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { name, text, date, amountCents, duplicate } = transaction;
  const isMemberMissing = target === 'member' && !memberId;

  function applyDecision() {
    setIsSubmitted(true);
    if (isMemberMissing) return;
    if (target === 'skip') onChange({ isTicked: false });
    else
      onChange({
        isTicked: true,
        memberId: target === 'member' ? memberId : null,
        title: title.trim(),
      });
    onClose();
  }

  return (
    <Sheet
      title={`${formatMoney(amountCents)} · ${dates.day(date, 'withYear')}`}
      onClose={onClose}
      footer={
        isRecordable(transaction) && <Button label={t('common.done')} onPress={applyDecision} />
      }
    >
      <Stack gap={2}>
        {!!name && <Text variant="strong">{name}</Text>}
        <Text colour="muted" selectable>
          {text || t('imports.line.noDescription')}
        </Text>
      </Stack>
      {duplicate && (
        <Callout
          title={t(`imports.duplicates.${duplicate.reason}.label`)}
          message={t(`imports.duplicates.${duplicate.reason}.message`, {
            date: dates.day(duplicate.date ?? date),
          })}
        />
      )}
      {isRecordable(transaction) && (
        <>
          <Segmented<Target>
            label={t('imports.line.recordAs')}
            value={target}
            onChange={setTarget}
            options={[
              {
                value: 'member',
                label: t(`imports.line.kinds.${amountCents > 0 ? 'payment' : 'payback'}`),
              },
              { value: 'cashBook', label: t('imports.line.kinds.cashBook') },
              { value: 'skip', label: t('imports.line.kinds.skip') },
            ]}
          />
          {target === 'member' && (
            <MemberSelect
              value={memberId}
              onChange={setMemberId}
              error={isSubmitted && isMemberMissing ? t('imports.line.memberMissing') : undefined}
            />
          )}
          {target === 'cashBook' && (
            <TitleInput
              transaction={transaction}
              value={title}
              isDirty={title !== decision.title}
              onChange={setTitle}
            />
          )}
          {target === 'skip' && <Hint>{t('imports.line.skipHint')}</Hint>}
        </>
      )}
    </Sheet>
  );
}
