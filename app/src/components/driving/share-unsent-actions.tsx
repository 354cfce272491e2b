import { type ReactElement, useEffect, useState } from 'react';

import type { Membership } from '@berlina/domain/accounts/schemas';
import { createFormats } from '@berlina/domain/core/format';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Stack } from '@/components/common/layout';
import { showToast } from '@/components/common/overlays';
import { usePreference, useServices } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import { memberStorage } from '@/offline/member-storage';
import { isUnsent, type OutboxEntry, readOutbox } from '@/offline/outbox';

import { describeAction } from './describe-action';

/** For a member who can no longer sign in: what their phone never sent, as text to pass on. */
export function ShareUnsentActions({ membership }: { membership: Membership }): ReactElement | null {
  const t = useTranslate();
  const { device, config } = useServices();
  const [language] = usePreference('language');
  const [entries, setEntries] = useState<OutboxEntry[]>([]);

  useEffect(() => {
    void readOutbox(memberStorage(device.storage, config.serverUrl, membership).unsent).then((all) =>
      setEntries(all.filter(isUnsent)),
    );
  }, [device, config, membership]);
  if (entries.length === 0) return null;

  async function share(): Promise<void> {
    const formats = createFormats(language, membership.company);
    const lines = entries.map(
      ({ action, jobReference: reference }) =>
        `${t('job.title', { reference })}, ${formats.dayAndTime(action.at)}: ${describeAction(action, t, formats)}`,
    );
    const outcome = await device.otherApps.shareText(
      [`${membership.member.name}, ${membership.company.name}`, ...lines].join('\n'),
    );
    if (outcome === 'copied') showToast({ message: t('common.copied') });
  }

  return (
    <Stack>
      <Banner icon="cloud-upload-outline" message={t('unsent.keptForLater', { count: entries.length })} />
      <Button icon="share-variant-outline" label={t('unsent.share')} onPress={share} />
    </Stack>
  );
}
