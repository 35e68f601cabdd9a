import { parseInviteToken } from '@benchpot/domain/rules/invites';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Input } from '../../components/ui/Input';
import { Screen } from '../../components/ui/Screen';
import { useNavigator } from '../../navigation/hooks';

export default function JoinWithLinkScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const token = parseInviteToken(text);
  const error = isSubmitted && !token ? t('invites.pasteInvalid') : undefined;

  function openInvite() {
    setIsSubmitted(true);
    if (token) navigator.navigate('Join', { token });
  }

  return (
    <Screen
      title={t('invites.pasteTitle')}
      footer={<Button label={t('invites.continue')} onPress={openInvite} />}
    >
      <Field label={t('invites.link')} hint={t('invites.pasteHint')} error={error}>
        <Input
          label={t('invites.link')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={openInvite}
          invalid={!!error}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      </Field>
      <Callout title={t('invites.pasteHelpTitle')} message={t('invites.pasteHelpMessage')} />
    </Screen>
  );
}
