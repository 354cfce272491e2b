import { type ReactElement, useState } from 'react';

import type { ImportPreview, ReadingChoices } from '@berlina/domain/registries/import';
import type { RegistryName } from '@berlina/domain/registries/schemas';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Row, Ruled } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { FieldFrame } from '@/components/forms/field-frame';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { ColumnsSheet } from './columns-sheet';

const UNUSED_NAMED = 4;

interface Props {
  registry: RegistryName;
  name: string;
  preview: ImportPreview;
  onChoose: (choices: ReadingChoices) => Promise<void>;
  onDrop: () => void;
}

/** How the file was read, and the ways to read it otherwise. */
export function FileCard({ registry, name, preview, onChoose, onDrop }: Props): ReactElement {
  const t = useTranslate();
  const { number } = useFormats();
  const { sheets, sheet, columns, counts } = preview;
  const [isMapping, setMapping] = useState(preview.refused[0]?.code === 'column_missing');

  const count = counts.added + counts.updated + counts.unchanged + counts.refused;
  const filled = columns.filter(({ example }) => example);
  const unused = filled.filter(({ field }) => !field);
  const headings = unused
    .slice(0, UNUSED_NAMED + 1)
    .flatMap(({ heading }, index) => (heading ? (index < UNUSED_NAMED ? heading : '…') : []))
    .join(', ');
  const usage = [
    t('importing.columnsUsed', { used: filled.length - unused.length, count: filled.length }),
    headings && t('importing.notUsed', { headings }),
  ];

  return (
    <Card>
      <Ruled>
        <ListRow icon="file-table-outline" title={name} detail={t('importing.rows', { count, shown: number(count) })}>
          <Button round look="quiet" icon="close" label={t('importing.another')} onPress={onDrop} />
        </ListRow>
        {sheets.length > 1 && (
          <FieldFrame label={t('importing.sheet')}>
            <Row gap="sm" wrap>
              {sheets.map((other) => (
                <Button
                  key={other}
                  look={other === sheet ? 'tinted' : 'outline'}
                  icon={other === sheet ? 'check' : undefined}
                  label={other}
                  onPress={() => onChoose({ sheet: other })}
                />
              ))}
            </Row>
          </FieldFrame>
        )}
        <ListRow
          icon="view-column-outline"
          title={t('importing.columns')}
          detail={usage.filter(Boolean).join('. ')}
          onPress={() => setMapping(true)}
        />
      </Ruled>
      {isMapping && (
        <ColumnsSheet
          registry={registry}
          columns={columns}
          onApply={(fields) => onChoose({ sheet, columns: fields })}
          onClose={() => setMapping(false)}
        />
      )}
    </Card>
  );
}
