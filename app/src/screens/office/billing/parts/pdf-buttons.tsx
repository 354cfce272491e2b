import type { ReactElement } from 'react';

import { Button } from '@/components/common/button';
import type { NamedFile } from '@/device/files';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { gridAction } from './button-looks';

export function PdfButtons({ fetchPdf }: { fetchPdf: () => Promise<NamedFile> }): ReactElement {
  const t = useTranslate();
  const { viewPdf, share } = useDevice().documents;
  return (
    <>
      <Button
        {...gridAction}
        icon="file-eye-outline"
        label={t('billing.viewPdf')}
        onPress={() => fetchPdf().then(viewPdf)}
      />
      <Button
        {...gridAction}
        icon="share-variant-outline"
        label={t('billing.share')}
        onPress={() => fetchPdf().then(share)}
      />
    </>
  );
}
