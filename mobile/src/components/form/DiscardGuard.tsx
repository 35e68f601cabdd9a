import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Asks before its screen is left, for as long as it is rendered. For edits outside a form. */
export function DiscardGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      look="danger"
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
