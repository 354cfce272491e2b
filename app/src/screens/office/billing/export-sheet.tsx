import type { ReactElement } from 'react';

import { useBillingFiles } from '@/api/billing';
import { Button } from '@/components/common/button';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { PeriodPicker, usePeriod } from './period-picker';

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { documents } = useDevice();
  const files = useBillingFiles();
  const [period, setPeriod] = usePeriod();

  async function download(): Promise<void> {
    await documents.share(await files.accounts(period));
    onClose();
  }
  const button = (
    <Button tall grow writes look="gold" icon="tray-arrow-up" label={t('billing.export.download')} onPress={download} />
  );
  return (
    <Sheet title={t('billing.export.title')} onClose={onClose} footer={button}>
      <Text colour="secondary">{t('billing.export.contents')}</Text>
      <PeriodPicker period={period} onChange={setPeriod} />
    </Sheet>
  );
}
