import { type ReactElement, useState } from 'react';

import type { FieldName } from '@berlina/domain/registries/fields';
import type { ImportPreview, PreviewRow, Remark } from '@berlina/domain/registries/import';

import { atHand } from '@/api/hooks';
import { Card } from '@/components/common/card';
import { CardList } from '@/components/common/card-list';
import { Chip } from '@/components/common/chip';
import { EmptyState } from '@/components/common/empty-state';
import { Detail } from '@/components/common/facts';
import { Row, Stack } from '@/components/common/layout';
import { Segmented } from '@/components/common/segmented';
import { Text } from '@/components/common/text';
import { EntryRow } from '@/components/registries/entry-row';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

const GROUPS = ['added', 'matching', 'problems'] as const;

type Problem = Remark & { fate: 'refused' | 'leftOut' };

function RowCard({ row: { line, values, details, match } }: { row: PreviewRow }): ReactElement {
  const t = useTranslate();
  const fields = match?.changes.map((field) => t(`entryField.${field as FieldName}`)).join(', ');
  return (
    <Card>
      <EntryRow entry={{ ...values, ...details }}>
        <Text variant="caption" colour="secondary">
          {t('importing.line', { line })}
        </Text>
      </EntryRow>
      {match &&
        (fields ? (
          <Detail icon="pencil-outline" colour="gold" text={t('importing.updates', { name: match.title, fields })} />
        ) : (
          <Detail icon="check" text={t('importing.unchanged')} />
        ))}
      {match?.archived && <Detail icon="archive-outline" text={t('registries.archived')} />}
    </Card>
  );
}

function ProblemCard({ problem: { line, title, why, fate } }: { problem: Problem }): ReactElement {
  const t = useTranslate();
  return (
    <Card>
      <Stack gap="xs">
        <Row gap="sm" spread wrap>
          <Text variant="heading">{t('importing.line', { line })}</Text>
          <Chip
            tone={fate === 'refused' ? 'danger' : 'warning'}
            icon={fate === 'refused' ? 'close' : 'alert-circle-outline'}
            label={t(`importing.${fate}`)}
          />
        </Row>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="small" colour="secondary">
          {why}
        </Text>
      </Stack>
    </Card>
  );
}

export function PreviewList({ preview, header }: { preview: ImportPreview; header: ReactElement }): ReactElement {
  const t = useTranslate();
  const { number } = useFormats();
  const { counts } = preview;
  const totals = {
    added: counts.added,
    matching: counts.updated + counts.unchanged,
    problems: counts.refused + counts.leftOut,
  };
  const [group, setGroup] = useState(GROUPS.find((name) => totals[name] > 0) ?? 'added');

  const rowsThatAre = (outcome: PreviewRow['outcome']): PreviewRow[] =>
    preview.rows.filter((row) => row.outcome === outcome);
  const listed: (PreviewRow | Problem)[] = {
    added: rowsThatAre('added'),
    matching: [...rowsThatAre('updated'), ...rowsThatAre('unchanged')],
    problems: (['refused', 'leftOut'] as const).flatMap((fate) => preview[fate].map((remark) => ({ ...remark, fate }))),
  }[group];
  const notListed = totals[group] - listed.length;
  const options = GROUPS.map((value) => ({
    value,
    label: `${t(`importing.groups.${value}`)} ${number(totals[value])}`,
  }));

  return (
    <CardList
      query={atHand(listed.map((item, index) => ({ ...item, id: `${group} ${index}` })))}
      header={
        <>
          {header}
          <Segmented label={t('importing.import')} options={options} value={group} onChange={setGroup} />
        </>
      }
      renderItem={(item) => ('fate' in item ? <ProblemCard problem={item} /> : <RowCard row={item} />)}
      empty={<EmptyState icon="check-circle-outline" message={t(`importing.none.${group}`)} />}
      footer={
        notListed > 0 ? (
          <Text colour="secondary" centred>
            {t('importing.notListed', { shown: number(notListed) })}
          </Text>
        ) : undefined
      }
    />
  );
}
