import type { ReactElement } from 'react';

import { KEPT_ENTRIES } from '@berlina/domain/registries/kept-entries';
import type { RegistryName } from '@berlina/domain/registries/schemas';

import { useEntryCounts } from '@/api/registries';
import { Detail } from '@/components/common/facts';
import { useOnline } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

/** Says so when, offline, only part of a registry can be searched. */
export function KeptEntriesNote({ registry }: { registry: RegistryName }): ReactElement | null {
  const t = useTranslate();
  const total = useEntryCounts().data?.[registry].current ?? 0;
  if (useOnline() || total <= KEPT_ENTRIES) return null;
  return <Detail icon="information-outline" text={t('common.offline.partlyKept', { kept: KEPT_ENTRIES })} />;
}
