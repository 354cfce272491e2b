import type { ReactElement } from 'react';

import { registries } from '@berlina/domain/registries/endpoints';
import type { Entry, RegistryName } from '@berlina/domain/registries/schemas';

import { useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { useTranslate } from '@/hooks/use-translate';

import { EntryRow } from './entry-row';
import type { Lookalikes } from './use-entry-editor';

export function LookalikeSheet({
  registry,
  entries,
  onUse,
  onSaveAnyway,
  onClose,
}: Lookalikes & { registry: RegistryName }): ReactElement {
  const t = useTranslate();
  const restore = useWrite(registries[registry].restore);
  const take = async (entry: Entry): Promise<void> =>
    onUse(entry.archived ? await restore.mutateAsync({ params: { id: entry.id } }) : entry);
  // Two vehicles can't share a plate.
  const saveAnyway = registry !== 'vehicles' && (
    <Button grow writes label={t('entryForm.lookalikes.saveAnyway')} onPress={onSaveAnyway} />
  );

  return (
    <Sheet title={t('entryForm.lookalikes.title')} onClose={onClose} footer={saveAnyway}>
      <Text colour="secondary">{t('entryForm.lookalikes.message', { count: entries.length })}</Text>
      {entries.map((entry) => (
        <Card key={entry.id} outline="divider">
          <EntryRow entry={entry} />
          <Button
            look="tinted"
            label={t(`entryForm.lookalikes.${entry.archived ? 'restore' : 'use'}`)}
            onPress={() => take(entry)}
          />
        </Card>
      ))}
    </Sheet>
  );
}
