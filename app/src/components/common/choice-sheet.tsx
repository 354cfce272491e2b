import { type ReactElement, useState } from 'react';

import { fold } from '@berlina/domain/core/fold';

import { atHand } from '@/api/hooks';
import { useTranslate } from '@/hooks/use-translate';

import { CardList } from './card-list';
import { EmptyState } from './empty-state';
import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { ChoiceSearchBox } from './search-box';
import type { Option } from './segmented';
import { Sheet } from './sheet';

const SEARCHABLE_FROM = 8;

export interface Choice<Value> extends Option<Value> {
  detail?: string | null;
  icon?: IconName;
}

interface Props<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value | null;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** A choice from a list that is already at hand. It closes itself once something is chosen. */
export function ChoiceSheet<Value>({ title, choices, value, onChoose, onClose }: Props<Value>): ReactElement {
  const t = useTranslate();
  const [search, setSearch] = useState('');

  const choose = (choice: Choice<Value>): void => {
    onClose();
    onChoose(choice.value);
  };
  const renderChoice = (choice: Choice<Value>): ReactElement => (
    <ListRow
      key={String(choice.value)}
      icon={choice.icon}
      title={choice.label}
      detail={choice.detail}
      onPress={() => choose(choice)}
    >
      {choice.value === value && <Icon name="check" colour="gold" />}
    </ListRow>
  );

  if (choices.length < SEARCHABLE_FROM) {
    return (
      <Sheet title={title} onClose={onClose}>
        {choices.map(renderChoice)}
      </Sheet>
    );
  }

  const matches = choices.filter(({ label, detail }) => fold(`${label} ${detail ?? ''}`).includes(fold(search.trim())));
  return (
    <Sheet title={title} onClose={onClose} fixed>
      <ChoiceSearchBox value={search} onChange={setSearch} onEnter={() => search && matches[0] && choose(matches[0])} />
      <CardList
        query={atHand(matches.map((choice) => ({ ...choice, id: String(choice.value) })))}
        renderItem={renderChoice}
        empty={<EmptyState icon="magnify" message={t('common.noMatches')} />}
      />
    </Sheet>
  );
}
