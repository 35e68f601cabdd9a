import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { completeSignIn, useRequestMagicLink, useSignInWithCode } from '../../api/auth';
import { CodeScreen } from '../../components/auth/CodeScreen';
import { CodeField, NameField } from '../../components/auth/fields';
import { SubmitButton } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { useParams } from '../../navigation/hooks';

export default function MagicCodeScreen() {
  const { t } = useTranslation();
  const { email, displayName } = useParams<'MagicCode'>();
  const request = useRequestMagicLink();
  // The server says that the address is new only after it has verified the code.
  const [isNameRequired, setIsNameRequired] = useState(false);
  const form = useWriteForm(useSignInWithCode(), {
    defaultValues: { email, code: '', displayName: '' },
    onSaved: completeSignIn,
    onRefused(error) {
      if (isNameRequired || error.code !== 'displayNameRequired') return false;
      setIsNameRequired(true);
      return true;
    },
  });
  return (
    <CodeScreen
      email={email}
      sendMail={(input, onSent) => request.send({ ...input, displayName }, onSent)}
      footer={
        <SubmitButton form={form} label={t(isNameRequired ? 'auth.signUp' : 'auth.signIn')} />
      }
    >
      <CodeField form={form} name="code" />
      {isNameRequired && (
        <NameField
          form={form}
          name="displayName"
          hint={t('auth.magicLink.signUpMessage')}
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
    </CodeScreen>
  );
}
