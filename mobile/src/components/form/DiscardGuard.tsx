import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  isDirty: boolean;
  /** Evaluated on removal, because a save navigates before `isDirty` is rendered again. */
  hasUnsavedChanges?: () => boolean;
}

/** Asks for confirmation before its screen is removed while `isDirty`. */
export function DiscardGuard({ isDirty, hasUnsavedChanges }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (hasUnsavedChanges?.() === false) navigation.dispatch(action);
    else setPendingAction(action);
  });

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
