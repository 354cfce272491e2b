import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { askFirst } from '@/components/common/overlays';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

/** Gives a way to leave that first asks about unsaved changes. */
export function useGuardedExit(hasUnsavedChanges: boolean): (leave: () => void) => void {
  const t = useTranslate();
  return (leave) => {
    if (!hasUnsavedChanges) return leave();
    void askFirst({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.unsaved.discard'),
      cancelLabel: t('common.unsaved.keep'),
      destructive: true,
    }).then((agreed) => agreed && leave());
  };
}

/** Asks before Back, a swipe, the sidebar or a reload drops a screen's unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { browserTab } = useDevice();
  const exit = useGuardedExit(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => exit(() => navigation.dispatch(data.action)));
  useEffect(() => (hasUnsavedChanges ? browserTab?.askBeforeClosing() : undefined), [hasUnsavedChanges, browserTab]);
}
