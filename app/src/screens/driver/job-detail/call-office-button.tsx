import type { ReactElement } from 'react';

import { Button } from '@/components/common/button';
import { useDevice } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

export function CallOfficeButton(): ReactElement | null {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const { phone } = useSignedIn().company;
  return phone ? (
    <Button
      look="surface"
      icon="phone-outline"
      label={t('myJobs.callOffice')}
      onPress={() => otherApps.open(`tel:${phone}`)}
    />
  ) : null;
}
