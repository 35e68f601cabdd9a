import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { AddRuleSheet } from './RuleSheets';

export function AddRuleButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button icon={Plus} label={t('fines.rules.add')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <AddRuleSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
