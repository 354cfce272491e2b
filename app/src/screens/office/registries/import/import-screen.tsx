import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ImportPreview, ReadingChoices } from '@berlina/domain/registries/import';

import { type ImportSource, useImporter } from '@/api/imports';
import { Button } from '@/components/common/button';
import { showToast } from '@/components/common/overlays';
import { Screen } from '@/components/common/screen';
import { useGoBack } from '@/hooks/use-go-back';
import { useDevice } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import { registryIn } from '../registry-param';
import { FileCard } from './file-card';
import { ImportProgress } from './import-progress';
import { PreviewList } from './preview-list';
import { SourceChoice } from './source-choice';

interface Reading {
  source: ImportSource;
  choices: ReadingChoices;
  preview: ImportPreview;
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const t = useTranslate();
  const { number } = useFormats();
  const { documents } = useDevice();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const registry = registryIn(route.params);
  const importer = useImporter(registry);
  const [reading, setReading] = useState<Reading | null>(null);
  const [isLoadingPreview, setLoadingPreview] = useState(false);
  const title = t('importing.title', { registry: t(`registryNames.${registry}`).toLowerCase() });

  const read = async (source: ImportSource, choices: ReadingChoices = {}): Promise<void> =>
    setReading({ source, choices, preview: await importer.preview(source, choices) });

  if (!reading) {
    const chooseFile = async (): Promise<void> => {
      const file = await documents.choose();
      if (!file) return;
      setLoadingPreview(true);
      await read(file).finally(() => setLoadingPreview(false));
    };
    return (
      <Screen
        title={title}
        footer={
          <Button
            tall
            grow
            writes
            look="gold"
            icon="file-outline"
            label={t(isLoadingPreview ? 'importing.readingFile' : 'importing.chooseFile')}
            onPress={chooseFile}
          />
        }
      >
        <SourceChoice onPasted={read} />
      </Screen>
    );
  }

  const { source, choices, preview } = reading;
  const count = preview.counts.added + preview.counts.updated;

  if (importer.progress !== null) {
    return (
      <Screen title={title}>
        <ImportProgress fileName={source.name} rowCount={count} progress={importer.progress} />
      </Screen>
    );
  }

  const label = count > 0 ? t('importing.confirm', { count, shown: number(count) }) : t('importing.nothing');
  const confirm = async (): Promise<void> => {
    const { added, updated } = await importer.confirm(source, choices);
    showToast({ message: t('importing.done', { added: number(added), updated: number(updated) }) });
    // A long import goes on when its screen is left, and must not then close another.
    if (navigation.isFocused()) goBack();
  };

  return (
    <Screen
      title={title}
      footer={<Button tall grow writes look="gold" label={label} disabled={count === 0} onPress={confirm} />}
      fixed
    >
      <PreviewList
        key={JSON.stringify(choices)}
        preview={preview}
        header={
          <FileCard
            registry={registry}
            name={source.name}
            preview={preview}
            onChoose={(chosen) => read(source, chosen)}
            onDrop={() => setReading(null)}
          />
        }
      />
    </Screen>
  );
}
