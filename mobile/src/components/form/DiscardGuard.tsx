import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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

  // `beforeRemove` cannot cancel the iOS back gesture, so the gesture is disabled instead.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isDirty }), [navigation, isDirty]);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!isDirty || hasUnsavedChanges?.() === false) return;
        event.preventDefault();
        setPendingAction(event.data.action);
      }),
    [navigation, isDirty, hasUnsavedChanges],
  );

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
