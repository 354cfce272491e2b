import { type ReactElement, type ReactNode, useState } from 'react';

import type { Highlight } from '@berlina/domain/requests/reading';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { usePalette } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';

const SHOWN_AT_FIRST = 600;

/** The text with each highlighted stretch wrapped by `mark`. Stretches may overlap, and come in any order. */
function marked(text: string, highlights: Highlight[], mark: (words: string, key: number) => ReactNode): ReactNode[] {
  const parts: ReactNode[] = [];
  let done = 0;
  for (const { start, end } of [...highlights].sort((a, b) => a.start - b.start)) {
    if (end <= done) continue;
    parts.push(text.slice(done, start), mark(text.slice(Math.max(start, done), end), end));
    done = end;
  }
  return [...parts, text.slice(done)];
}

/** Plain text, so that nothing in it can load or run. A long tail with nothing used in it is folded away. */
export function OriginalMessage({
  request: { rawText, highlights, fromEmail },
}: {
  request: BookingRequest;
}): ReactElement {
  const t = useTranslate();
  const { goldTint } = usePalette();
  const [isWhole, setWhole] = useState(false);
  const fold = isWhole ? -1 : rawText.indexOf('\n', Math.max(SHOWN_AT_FIRST, ...highlights.map(({ end }) => end)));

  return (
    <Card>
      <SectionTitle title={t('requests.message')} />
      {fromEmail ? (
        <Text variant="small" colour="secondary" selectable>
          {fromEmail}
        </Text>
      ) : null}
      <Text selectable>
        {marked(fold < 0 ? rawText : rawText.slice(0, fold), highlights, (words, key) => (
          <Text key={key} variant="strong" colour="gold" style={{ backgroundColor: goldTint }}>
            {words}
          </Text>
        ))}
      </Text>
      {fold >= 0 && (
        <Button look="plain" icon="chevron-down" label={t('requests.wholeMessage')} onPress={() => setWhole(true)} />
      )}
    </Card>
  );
}
