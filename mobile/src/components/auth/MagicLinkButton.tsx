import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useRequestMagicLink } from '../../api/auth';
import { useNavigator } from '../../navigation/hooks';
import type { SignInParams } from '../../navigation/routes/auth';
import { useDestination } from '../../stores/destination';
import { Button } from '../ui/Button';

interface Props {
  recipient: SignInParams['MagicCode'];
  /** Validates the form's e-mail field, and resolves to false if it now shows an error. */
  validateEmail: () => Promise<boolean>;
}

export function MagicLinkButton({ recipient, validateEmail }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const destination = useDestination(state => state.path);
  const request = useRequestMagicLink();

  async function requestLink() {
    if (!(await validateEmail())) return;
    request.send({ ...recipient, destination }, () => navigator.navigate('MagicCode', recipient));
  }

  return (
    <Button
      look="plain"
      icon={Mail}
      label={t('auth.requestMagicLink')}
      busy={request.isPending}
      onPress={() => void requestLink()}
    />
  );
}
