import type { ReactElement } from 'react';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import type { IconName } from '@/components/common/icon';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { usePermission } from '@/hooks/use-permission';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { SheetRow } from './sheet-row';

const tones = { granted: 'success', whileOpen: 'success', undetermined: 'neutral', denied: 'warning' } as const;

export function PermissionRow({ feature, icon }: { feature: 'notifier' | 'location'; icon: IconName }): ReactElement {
  const t = useTranslate();
  const { openSystemSettings } = useDevice().otherApps;
  const { state, request } = usePermission(feature);
  const title = t(`settings.${feature}.title`);
  const standing = state ? t(`settings.permission.${state}`) : '';
  const tone = tones[state ?? 'undetermined'];

  const renderSheet = (close: () => void): ReactElement => (
    <Sheet title={title} onClose={close}>
      <Text colour="secondary">{t(`settings.${feature}.purpose`)}</Text>
      <Banner tone={tone} icon={icon} message={standing} />
      {state === 'undetermined' && <Button tall look="gold" label={t('settings.permission.allow')} onPress={request} />}
      {openSystemSettings ? (
        <Button icon="cog-outline" label={t('settings.permission.openSystem')} onPress={openSystemSettings} />
      ) : (
        <Text variant="small" colour="secondary">
          {t('settings.permission.inBrowser')}
        </Text>
      )}
    </Sheet>
  );
  return <SheetRow icon={icon} tone={tone} label={title} detail={standing} renderSheet={renderSheet} />;
}
