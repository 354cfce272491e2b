import type { ReactElement } from 'react';

import { exportCompany } from '@berlina/domain/accounts/company';
import { HOUR_MS } from '@berlina/domain/core/time';

import { useToday } from '@/hooks/use-clock';
import { useServices } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { ActionRow } from '../action-row';
import { DeletionSheet } from '../deletion-sheet';
import { SettingsGroup } from '../settings-group';
import { SheetRow } from '../sheet-row';

export function CompanyData(): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { api, device } = useServices();
  const download = async (): Promise<void> =>
    device.documents.share(await api.download(exportCompany, {}, `berlina-${today}.zip`, { timeout: HOUR_MS }));

  return (
    <SettingsGroup title={t('company.data')}>
      <ActionRow
        writes
        icon="tray-arrow-up"
        label={t('company.export')}
        detail={t('company.exportHint')}
        onPress={download}
      />
      <SheetRow
        writes
        icon="trash-can-outline"
        tone="danger"
        label={t('settings.delete.company.title')}
        renderSheet={(close) => <DeletionSheet of="company" onClose={close} />}
      />
    </SettingsGroup>
  );
}
