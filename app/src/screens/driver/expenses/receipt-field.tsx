import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/button';
import { Row } from '@/components/common/layout';
import { showToast } from '@/components/common/overlays';
import { ReceiptSheet } from '@/components/driving/receipt-sheet';
import { FieldFrame } from '@/components/forms/field-frame';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import type { MyExpense } from '@/offline/driver-view';

interface Props {
  saved?: MyExpense;
  /** A photo taken since the sheet opened. */
  photoName?: string | null;
  /** Gets the photo's name, or null if it couldn't be kept. Saving waits for it. */
  onPhoto: (keeping: Promise<string | null>) => void;
}

export function ReceiptField({ saved, photoName, onPhoto }: Props): ReactElement {
  const t = useTranslate();
  const { photos, Camera } = useDevice();
  const [shown, setShown] = useState<'camera' | 'receipt' | null>(null);
  const hasReceipt = Boolean(photoName || saved?.hasReceipt);
  const hide = (): void => setShown(null);

  function keep(uri: string | null): void {
    hide();
    if (!uri) return;
    onPhoto(
      photos.keep(uri).catch(() => {
        showToast({ message: t('expenses.photoFailed'), isFailure: true });
        return null;
      }),
    );
  }

  return (
    <FieldFrame label={t('expenses.receipt')}>
      <Row gap="sm" wrap>
        {hasReceipt && (
          <Button
            grow
            look="success"
            icon="receipt-text-check-outline"
            label={t('expenses.viewReceipt')}
            onPress={() => setShown('receipt')}
          />
        )}
        {Camera && (
          <Button
            grow
            round={hasReceipt}
            icon="camera-outline"
            label={t('expenses.takePhoto')}
            onPress={() => setShown('camera')}
          />
        )}
        <Button
          grow
          round={hasReceipt}
          icon="image-outline"
          label={t('expenses.choosePhoto')}
          onPress={() => photos.choose().then(keep)}
        />
      </Row>
      {shown === 'camera' && Camera && <Camera onCapture={keep} onClose={hide} />}
      {shown === 'receipt' && (
        <ReceiptSheet expenseId={saved?.id} photoName={photoName ?? saved?.photoName} onClose={hide} />
      )}
    </FieldFrame>
  );
}
