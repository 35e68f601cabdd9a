import { SPORTS } from '@benchpot/domain/rules/sports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateTeam } from '../../api/teamSettings';
import { FormFooter } from '../../components/form/FormFooter';
import { TextField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { getDeviceCurrency, getDeviceTimeZone } from '../../components/teams/deviceDefaults';
import { CurrencyField, IbanField, SportField, TimeZoneField } from '../../components/teams/fields';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { showSuccess } from '../../feedback/toasts';
import { openPath } from '../../navigation/container';

const getDefaultValues = () => ({
  name: '',
  sport: SPORTS[0],
  currency: getDeviceCurrency(),
  timeZone: getDeviceTimeZone(),
  accountHolder: '',
  iban: '',
});

export default function CreateTeamScreen() {
  const { t } = useTranslation();
  const [defaultValues] = useState(getDefaultValues);
  const form = useWriteForm(useCreateTeam(), {
    defaultValues,
    onSaved({ id }, { name }) {
      showSuccess(t('teams.created', { name: name.trim() }));
      openPath(`/teams/${id}`);
    },
  });
  return (
    <Screen title={t('teams.create')} footer={<FormFooter form={form} label={t('teams.create')} />}>
      <TextField
        form={form}
        name="name"
        label={t('teams.name')}
        placeholder={t('teams.namePlaceholder')}
        autoCapitalize="words"
      />
      <SportField form={form} name="sport" />
      <CurrencyField form={form} name="currency" />
      <TimeZoneField form={form} name="timeZone" />
      <Section title={t('teams.bank.optionalTitle')}>
        <Panel colour="tint">
          <TextField form={form} name="accountHolder" label={t('teams.bank.holder')} />
          <IbanField form={form} name="iban" />
        </Panel>
      </Section>
    </Screen>
  );
}
