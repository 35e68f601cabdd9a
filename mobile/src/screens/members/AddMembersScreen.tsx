import { listRepeatedNames, parseNameList } from '@benchpot/domain/rules/members';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddMembers } from '../../api/members';
import { Field, useField } from '../../components/form/Field';
import { FormFooter } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Input } from '../../components/ui/Input';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack, useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

const VISIBLE_LINE_COUNT = 7;

function AddMembersForm() {
  const { t } = useTranslation();
  const team = useTeam();
  const navigator = useNavigator();
  const goBack = useGoBack();
  const [text, setText] = useState('');
  const form = useWriteForm(useAddMembers(), {
    defaultValues: { names: [] },
    onSaved({ items }) {
      showSuccess(t('members.added', { count: items.length }));
      goBack();
    },
  });
  const field = useField(form, 'names');
  const names = form.watch('names');
  const existingNames = team.members.map(member => member.name);
  const repeatedNames = listRepeatedNames(names, existingNames);
  const submitLabel =
    names.length > 0 ? t('members.addSubmit', { count: names.length }) : t('members.addMembers');

  function updateNames(newText: string) {
    setText(newText);
    field.onChange(parseNameList(newText));
  }

  return (
    <Screen title={t('members.addByName')} footer={<FormFooter form={form} label={submitLabel} />}>
      <Field label={t('members.names')} hint={t('members.namesHint')} error={field.error}>
        <Input
          label={t('members.names')}
          placeholder={t('members.namesPlaceholder')}
          value={text}
          onChangeText={updateNames}
          invalid={!!field.error}
          multiline
          numberOfLines={VISIBLE_LINE_COUNT}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Field>
      {repeatedNames.length > 0 && (
        <Callout
          colour="yellow"
          icon={Users}
          title={t('members.namesakesTitle', { names: repeatedNames.join(', ') })}
          message={t('members.namesakesMessage')}
        />
      )}
      <Callout message={t('members.addExplanation')} />
      <Button
        look="plain"
        icon={FileSpreadsheet}
        label={t('members.importRoster')}
        onPress={() => navigator.navigate('ImportRoster')}
      />
    </Screen>
  );
}

export default function AddMembersScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('members.addByName')}>
      <AddMembersForm />
    </AdminOnly>
  );
}
