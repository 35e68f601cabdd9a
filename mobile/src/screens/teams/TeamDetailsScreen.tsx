import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useTeamRestrictions, useUpdateTeam } from '../../api/teamSettings';
import { Field } from '../../components/form/Field';
import { FormFooter } from '../../components/form/FormFooter';
import { TextField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { CurrencyField, SportField, TimeZoneField } from '../../components/teams/fields';
import { SeasonStartField } from '../../components/teams/SeasonStartField';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function TeamDetailsForm() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { name, sport, currency, timeZone, seasonStart } = useTeam();
  const restrictions = useTeamRestrictions().data;
  const form = useWriteForm(useUpdateTeam(), {
    defaultValues: { name, sport, currency, timeZone, seasonStart },
    followsDefaults: true,
    onSaved() {
      showSuccess(t('common.saved'));
      goBack();
    },
  });
  const isCurrencyChanged = form.watch('currency') !== currency;
  return (
    <Screen
      title={t('teams.settings.details')}
      footer={<FormFooter form={form} label={t('teams.settings.submit')} />}
    >
      <TextField form={form} name="name" label={t('teams.name')} autoCapitalize="words" />
      <SportField form={form} name="sport" />
      {restrictions?.isCurrencyFixed && !isCurrencyChanged ? (
        <Field label={t('teams.currency')} hint={t('errors.currencyFixed')}>
          <Callout icon={Lock} message={currency} />
        </Field>
      ) : (
        <CurrencyField
          form={form}
          name="currency"
          hint={t(isCurrencyChanged ? 'teams.currencyChangedHint' : 'teams.currencyHint')}
        />
      )}
      <TimeZoneField form={form} name="timeZone" />
      <SeasonStartField
        form={form}
        name="seasonStart"
        label={t('teams.seasonStart')}
        hint={t('teams.seasonHint')}
      />
    </Screen>
  );
}

export default function TeamDetailsScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('teams.settings.details')}>
      <TeamDetailsForm />
    </AdminOnly>
  );
}
