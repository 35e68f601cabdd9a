import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { completeSignIn, useSignInWithLink } from '../../api/auth';
import { NameField } from '../../components/auth/fields';
import { SignInLinkLoader } from '../../components/auth/SignInLinkLoader';
import { SubmitButton } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Empty } from '../../components/ui/Empty';
import { Screen } from '../../components/ui/Screen';
import { useParams } from '../../navigation/hooks';

export default function MagicLinkScreen() {
  const { t } = useTranslation();
  const { token } = useParams<'MagicLink'>();
  const title = t('auth.magicLink.title');
  const form = useWriteForm(useSignInWithLink(), {
    defaultValues: { token, displayName: '' },
    onSaved: completeSignIn,
  });
  return (
    <SignInLinkLoader title={title} token={token}>
      {({ email, isNameRequired }) => {
        const action = isNameRequired ? 'signUp' : 'signIn';
        return (
          <Screen title={title} footer={<SubmitButton form={form} label={t(`auth.${action}`)} />}>
            <Empty icon={Sparkles} title={email} message={t(`auth.magicLink.${action}Message`)} />
            {isNameRequired && (
              <NameField form={form} name="displayName" onSubmitEditing={form.submit} />
            )}
          </Screen>
        );
      }}
    </SignInLinkLoader>
  );
}
