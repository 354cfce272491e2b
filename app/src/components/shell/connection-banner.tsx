import { type ReactElement, use } from 'react';

import { Banner } from '@/components/common/banner';
import { useOnline } from '@/hooks/use-services';
import { SignedInContext } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

/** Says why the controls that write are disabled. */
export function ConnectionBanner(): ReactElement | null {
  const t = useTranslate();
  const isOnline = useOnline();
  if (isOnline || !use(SignedInContext)) return null;
  return <Banner icon="cloud-off-outline" title={t('common.offline.title')} message={t('common.offline.readOnly')} />;
}
