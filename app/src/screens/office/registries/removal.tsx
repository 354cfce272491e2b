import type { ReactElement } from 'react';

import { registries } from '@berlina/domain/registries/endpoints';
import { type Entry, type RegistryName, titleOf } from '@berlina/domain/registries/schemas';

import { useWrite } from '@/api/hooks';
import { useEntryChecks } from '@/api/registries';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { askFirst, showToast } from '@/components/common/overlays';
import { useEntryWords } from '@/components/registries/use-entry-words';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  registry: RegistryName;
  entry: Entry;
}

export function ArchivedNotice({ registry, entry }: Props): ReactElement {
  const t = useTranslate();
  const restore = useWrite(registries[registry].restore);
  const bringBack = async (): Promise<void> => {
    await restore.mutateAsync({ params: { id: entry.id } });
    showToast({ message: t('entry.archived.restored', { name: titleOf(entry) }) });
  };

  return (
    <Banner icon="archive-outline" title={`${t('registries.archived')}.`} message={t('entry.archived.notice')}>
      <Button writes look="surface" label={t('entry.archived.restore')} onPress={bringBack} />
    </Banner>
  );
}

/** Finds out whether the entry would be deleted or archived, says so, and does just that. */
export function RemoveButton({ registry, entry, onDeleted }: Props & { onDeleted: () => void }): ReactElement | null {
  const t = useTranslate();
  const { linesOf } = useEntryWords();
  const checks = useEntryChecks(registry);
  const remove = useWrite(registries[registry].remove);
  const archive = useWrite(registries[registry].archive);
  const restore = useWrite(registries[registry].restore);
  const name = titleOf(entry);
  const target = { params: { id: entry.id } };
  if (entry.archived) return null;

  async function askAndRemove(): Promise<void> {
    const [{ outcome }, jobs] = await Promise.all([checks.removal(entry.id), checks.upcomingJobs(entry.id)]);
    const affected =
      jobs.length > 0 ? `\n\n${t('entry.remove.stillOn', { count: jobs.length })}\n${linesOf(jobs)}` : '';
    const agreed = await askFirst({
      title: t(`entry.remove.${outcome}.title`, { name }),
      message: t(`entry.remove.${outcome}.message`) + affected,
      confirmLabel: t(`entry.remove.${outcome}.confirm`),
      destructive: outcome === 'deleted',
    });
    if (!agreed) return;

    if (outcome === 'archived') await archive.mutateAsync(target);
    else if ((await remove.mutateAsync(target)).outcome === 'deleted') {
      showToast({ message: t('entry.remove.deleted.done', { name }) });
      return onDeleted();
    }
    const undo = { label: t('common.undo'), onPress: () => restore.mutateAsync(target) };
    showToast({ message: t('entry.remove.archived.done', { name }), action: undo });
  }

  return (
    <Button grow writes look="danger" icon="trash-can-outline" label={t('common.delete')} onPress={askAndRemove} />
  );
}
