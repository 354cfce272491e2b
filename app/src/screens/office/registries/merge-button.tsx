import { type ReactElement, useState } from 'react';

import { type MergeableRegistry, mergeInto } from '@berlina/domain/registries/endpoints';
import { mergedValues } from '@berlina/domain/registries/merge';
import { type Entry, titleOf } from '@berlina/domain/registries/schemas';

import { useWrite } from '@/api/hooks';
import { useRememberEntry } from '@/api/registries';
import { Button } from '@/components/common/button';
import { showToast } from '@/components/common/overlays';
import { SectionTitle } from '@/components/common/section-title';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { Toggle } from '@/components/common/toggle';
import { EntrySearch } from '@/components/registries/entry-search';
import { useEntryWords } from '@/components/registries/use-entry-words';
import { useTranslate } from '@/hooks/use-translate';

import { EntryFacts } from './entry-facts';

interface Props {
  registry: MergeableRegistry;
  entry: Entry;
  onGone: (successorId: string) => void;
}

/** One sheet for both steps: finding the other entry, then choosing which of the two stays. */
function MergeSheet({ registry, entry, onGone, onClose }: Props & { onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { summaryOf } = useEntryWords();
  const remember = useRememberEntry(registry);
  const merge = useWrite(mergeInto(registry));
  const [q, setQ] = useState('');
  const [other, setOther] = useState<Entry | null>(null);
  const [keptId, setKeptId] = useState(entry.id);

  if (!other) {
    return (
      <Sheet title={t('entry.merge.choose')} onClose={onClose} fixed>
        <EntrySearch registry={registry} q={q} onSearch={setQ} otherThanId={entry.id} onPick={setOther} />
      </Sheet>
    );
  }

  const [kept, duplicate] = keptId === entry.id ? [entry, other] : [other, entry];
  async function confirm(): Promise<void> {
    remember(await merge.mutateAsync({ params: { id: keptId }, body: { duplicateId: duplicate.id } }));
    onClose();
    showToast({ message: t('entry.merge.done', { name: titleOf(kept) }) });
    if (keptId !== entry.id) onGone(keptId);
  }

  return (
    <Sheet
      title={t('entry.merge.title')}
      onClose={onClose}
      footer={<Button tall grow writes look="gold" label={t('entry.merge.confirm')} onPress={confirm} />}
    >
      {[entry, other].map((one) => (
        <Toggle
          key={one.id}
          label={titleOf(one)}
          detail={summaryOf(one)}
          value={one.id === keptId}
          onChange={() => setKeptId(one.id)}
        />
      ))}
      <SectionTitle title={t('entry.merge.result')} />
      <Text variant="small" colour="secondary">
        {t(`entry.merge.message.${registry}`)}
      </Text>
      <EntryFacts alone registry={registry} entry={mergedValues(registry, kept, duplicate)} />
    </Sheet>
  );
}

export function MergeButton(props: Props): ReactElement {
  const t = useTranslate();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        grow
        writes
        look="surface"
        icon="call-merge"
        label={t('entry.merge.start')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <MergeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
