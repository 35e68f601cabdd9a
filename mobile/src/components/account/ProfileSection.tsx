import type { Account } from '@benchpot/domain/contract/account';
import { LANGUAGE_NAMES, LANGUAGES } from '@benchpot/domain/i18n/languages';
import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../../api/account';
import { useLanguage } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { setLanguage } from '../../stores/language';
import { SelectSheet } from '../form/SelectField';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';
import { PictureSheet } from './PictureSheet';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function ProfileSection({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const currentLanguage = useLanguage();
  const updateAccount = useUpdateAccount();
  const [openSheet, setOpenSheet] = useState<'picture' | 'language'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <Section title={t('account.profile')}>
      <RowGroup>
        <MenuRow
          icon={UserRound}
          colour="yellow"
          title={t('account.name')}
          detail={account.displayName}
          onPress={() => navigator.navigate('ChangeName')}
        />
        <MenuRow
          icon={Camera}
          colour="purple"
          title={t('account.picture.change')}
          onPress={() => setOpenSheet('picture')}
        />
        <MenuRow
          icon={Languages}
          colour="lime"
          title={t('account.language')}
          detail={LANGUAGE_NAMES[currentLanguage]}
          onPress={() => setOpenSheet('language')}
        />
      </RowGroup>
      {openSheet === 'picture' && <PictureSheet account={account} onClose={closeSheet} />}
      {openSheet === 'language' && (
        <SelectSheet
          label={t('account.language')}
          options={LANGUAGE_OPTIONS}
          value={currentLanguage}
          onChange={language => updateAccount.send({ language }, () => setLanguage(language))}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
