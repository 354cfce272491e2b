import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { getReceipt } from '@berlina/domain/driving/endpoints';

import { Loaded } from '@/components/common/loaded';
import { Sheet } from '@/components/common/sheet';
import { useServices } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  expenseId?: string;
  /** The photo's name while it is on this device. */
  photoName?: string | null;
  onClose: () => void;
}

export function ReceiptSheet({ expenseId = '', photoName, onClose }: Props): ReactElement {
  const t = useTranslate();
  const { api, device } = useServices();

  async function findPicture(): Promise<string> {
    const local = photoName && (await device.photos.uriOf(photoName));
    if (local) return local;
    const { mediaType, bytes } = await api.download(getReceipt, { params: { id: expenseId } }, 'receipt');
    return `data:${mediaType};base64,${fromByteArray(new Uint8Array(bytes))}`;
  }
  const picture = useQuery({ queryKey: ['receipt', expenseId, photoName], queryFn: findPicture, gcTime: 0 });

  return (
    <Sheet title={t('expenses.receipt')} onClose={onClose} fixed>
      <Loaded query={picture}>
        {(uri) => (
          <Image
            source={{ uri }}
            resizeMode="contain"
            accessibilityLabel={t('expenses.receipt')}
            style={styles.picture}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
