import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { askFirst } from '@/components/common/overlays';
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

/** Asks before Back, a swipe or the sidebar drops a screen's unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const exit = useGuardedExit(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => exit(() => navigation.dispatch(data.action)));
}
