import type { ReactElement } from 'react';

import { Banner } from '@/components/common/banner';
import { useOnline } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

export function SavedOfflineNote(): ReactElement | null {
  const t = useTranslate();
  return useOnline() ? null : <Banner icon="cloud-off-outline" message={t('unsent.savedOffline')} />;
}
