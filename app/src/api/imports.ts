import { useState } from 'react';

import { Problem } from '@berlina/domain/core/problem';
import { MINUTE_MS } from '@berlina/domain/core/time';
import {
  type ImportCounts,
  type ImportPreview,
  MAX_IMPORT_BYTES,
  type ReadingChoices,
  transfersOf,
} from '@berlina/domain/registries/import';
import type { RegistryName, RegistrySearch } from '@berlina/domain/registries/schemas';

import type { ChosenFile } from '@/device/files';
import { useServices } from '@/hooks/use-services';

import { refetchTopics } from './cache';
import type { CallOptions } from './client';
import { useReply } from './hooks';

const ROWS_PREVIEWED = 500;
const PROGRESS_EVERY_MS = 500;
const timeout = 10 * MINUTE_MS;

/** A chosen file, or pasted rows. */
export type ImportSource = Omit<ChosenFile, 'read'>;

function upload(source: ImportSource): CallOptions {
  if (source.size > MAX_IMPORT_BYTES) throw new Problem('import_too_large');
  const data = new FormData();
  source.appendTo(data, 'file');
  // Without the header, axios on Android sends the form as URL-encoded.
  return { data, timeout, headers: { 'Content-Type': 'multipart/form-data' } };
}

interface Importer {
  preview: (source: ImportSource, choices: ReadingChoices) => Promise<ImportPreview>;
  confirm: (source: ImportSource, choices: ReadingChoices) => Promise<ImportCounts>;
  /** From 0 to 1 while a confirmed import is being saved. */
  progress: number | null;
}

export function useImporter(registry: RegistryName): Importer {
  const { api, replies } = useServices();
  const calls = transfersOf(registry);
  const [furthest, setFurthest] = useState<number | null>(null);
  const { data } = useReply(
    calls.progress,
    {},
    { enabled: furthest !== null, refetchInterval: PROGRESS_EVERY_MS, gcTime: 0 },
  );
  const reached = data?.total ? data.done / data.total : 0;
  if (furthest !== null && reached > furthest) setFurthest(reached);

  return {
    progress: furthest,
    preview: async (source, choices) =>
      api.call(calls.preview, { query: { ...choices, limit: ROWS_PREVIEWED } }, upload(source)),
    confirm: (source, query) => {
      setFurthest(0);
      return api.call(calls.confirm, { query }, upload(source)).finally(() => {
        setFurthest(null);
        void refetchTopics(replies, ['registries']);
      });
    },
  };
}

export function useExporter(registry: RegistryName): (name: string, show: RegistrySearch['show']) => Promise<void> {
  const { api, device } = useServices();
  return async (name, show) =>
    device.documents.share(
      await api.download(transfersOf(registry).export, { query: { show } }, `${name}.xlsx`, { timeout }),
    );
}
