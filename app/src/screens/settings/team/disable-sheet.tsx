import { type ReactElement, useState } from 'react';

import type { Member } from '@berlina/domain/accounts/schemas';
import { disableMember, listUpcomingJobs } from '@berlina/domain/accounts/team';

import { useReply, useWrite } from '@/api/hooks';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Ruled } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Loaded } from '@/components/common/loaded';
import { showToast } from '@/components/common/overlays';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { Toggle } from '@/components/common/toggle';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

export function DisableSheet({ member: { id, name }, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const upcoming = useReply(listUpcomingJobs, { params: { id } });
  const { mutateAsync: disable } = useWrite(disableMember);
  const [unassignJobs, setUnassignJobs] = useState(true);

  const confirm = async (): Promise<void> => {
    await disable({ params: { id }, body: { unassignJobs } });
    onClose();
    showToast({ message: t('team.disable.done', { name }) });
  };
  const footer = (
    <Button
      tall
      grow
      writes
      look="danger"
      label={t('team.disable.confirm')}
      disabled={!upcoming.data}
      onPress={confirm}
    />
  );

  return (
    <Sheet title={t('team.disable.question', { name })} onClose={onClose} footer={footer}>
      <Text colour="secondary">{t('team.disable.message')}</Text>
      <Loaded query={upcoming}>
        {({ items: jobs }) =>
          jobs.length === 0 ? (
            <Banner icon="calendar-blank-outline" message={t('team.disable.noJobs')} />
          ) : (
            <Ruled>
              <Toggle
                label={t('team.disable.unassign', { count: jobs.length })}
                value={unassignJobs}
                onChange={setUnassignJobs}
              />
              {jobs.map((job) => (
                <ListRow
                  key={job.id}
                  title={formats.dayAndTime(job.pickupAt, 'short')}
                  detail={`${job.clientName}, ${job.pickupAddress}`}
                />
              ))}
            </Ruled>
          )
        }
      </Loaded>
    </Sheet>
  );
}
