import type { ReactElement } from 'react';

import { Button } from '@/components/common/button';
import { askFirst } from '@/components/common/overlays';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  texts: 'quotes' | 'invoices';
  remove: () => Promise<unknown>;
}

export function DeleteButton({ texts, remove }: Props): ReactElement {
  const t = useTranslate();
  const label = t(`${texts}.remove.button`);

  async function ask(): Promise<void> {
    const question = { title: t(`${texts}.remove.question`), message: t(`${texts}.remove.effect`) };
    if (await askFirst({ ...question, confirmLabel: t('common.delete'), destructive: true })) await remove();
  }
  return <Button writes look="danger" icon="trash-can-outline" label={label} onPress={ask} />;
}
