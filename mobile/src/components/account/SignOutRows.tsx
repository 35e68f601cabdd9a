import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut, useSignOutEverywhere } from '../../api/auth';
import { endSession } from '../../stores/session';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { Glyph } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';

interface Props {
  textKey: 'signOut' | 'signOutEverywhere';
  icon: Glyph;
  detail?: string;
  onConfirm: () => Promise<void>;
}

function RowWithConfirmation({ textKey, icon, detail, onConfirm }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`account.${textKey}.action`);
  return (
    <>
      <MenuRow icon={icon} title={label} detail={detail} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          title={t(`account.${textKey}.title`)}
          message={t(`account.${textKey}.message`)}
          confirmLabel={label}
          onConfirm={onConfirm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SignOutRow() {
  return <RowWithConfirmation textKey="signOut" icon={LogOut} onConfirm={signOut} />;
}

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  const signOutEverywhere = useSignOutEverywhere();
  return (
    <RowWithConfirmation
      textKey="signOutEverywhere"
      icon={MonitorSmartphone}
      detail={t('account.signOutEverywhere.detail')}
      onConfirm={() => signOutEverywhere.run({}).then(endSession)}
    />
  );
}
