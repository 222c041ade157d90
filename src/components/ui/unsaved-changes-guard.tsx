import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Goes back, without asking, once it is true. Pass the save mutation's `isSuccess`. */
  isSaved: boolean;
}

/** Asks before the user leaves an edited form, by button, gesture or Android back. */
export function UnsavedChangesGuard({ isDirty, isSaved }: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    setPendingAction(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ConfirmSheet
      isOpen={pendingAction !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onClose={() => {
        setPendingAction(null);
      }}
      onConfirm={() => {
        setPendingAction(null);
        if (pendingAction) navigation.dispatch(pendingAction);
      }}
    />
  );
}
