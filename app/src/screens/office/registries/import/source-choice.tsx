import { type ReactElement, useState } from 'react';

import type { ImportSource } from '@/api/imports';
import { Button } from '@/components/common/button';
import { Card, HeroCard } from '@/components/common/card';
import { IconCircle } from '@/components/common/icon-circle';
import { Text } from '@/components/common/text';
import { Input } from '@/components/forms/input';
import { useTranslate } from '@/hooks/use-translate';

export function SourceChoice({ onPasted }: { onPasted: (source: ImportSource) => Promise<void> }): ReactElement {
  const t = useTranslate();
  const [pasted, setPasted] = useState('');
  const source: ImportSource = {
    name: t('importing.pasted'),
    size: pasted.length,
    appendTo: (form, field) => form.append(field, pasted),
  };

  return (
    <>
      <HeroCard>
        <IconCircle icon="table-arrow-down" />
        <Text variant="time">{t('importing.promise')}</Text>
        <Text>{t('importing.formats')}</Text>
        <Text variant="small" colour="secondary">
          {t('importing.reassurance')}
        </Text>
      </HeroCard>
      <Card>
        <Input
          multiline
          numberOfLines={5}
          autoCorrect={false}
          label={t('importing.paste')}
          hint={t('importing.pasteHint')}
          value={pasted}
          onChangeText={setPasted}
        />
        {pasted.trim() !== '' && (
          <Button writes look="tinted" label={t('importing.readPasted')} onPress={() => onPasted(source)} />
        )}
      </Card>
    </>
  );
}
