import type { ReactElement } from 'react';

import { formatPhone } from '@berlina/domain/core/phone';

import { Button } from '@/components/common/button';
import { CallButton } from '@/components/common/call-button';
import { Card } from '@/components/common/card';
import { Detail } from '@/components/common/facts';
import { Initials } from '@/components/common/icon-circle';
import { Ruled, Stack } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';

export function PassengerList({ job }: { job: MyJob }): ReactElement {
  const t = useTranslate();
  const { otherApps } = useDevice();
  // With no passenger named, the client is whom the driver meets or calls.
  const people =
    job.passengers.length > 0
      ? job.passengers
      : [{ id: job.clientId, name: job.clientName, phone: job.clientPhone, notes: null }];

  return (
    <Card>
      <Ruled>
        {people.map(({ id, name, phone, notes }) => (
          <Stack key={id} gap="sm">
            <ListRow leading={<Initials name={name} />} title={name} detail={phone && formatPhone(phone)}>
              {phone ? (
                <>
                  <Button
                    round
                    look="tinted"
                    icon="message-outline"
                    label={t('myJobs.message', { name })}
                    onPress={() => otherApps.open(`sms:${phone}`)}
                  />
                  <CallButton name={name} phone={phone} />
                </>
              ) : null}
            </ListRow>
            <Detail icon="information-outline" colour="gold" text={notes} />
          </Stack>
        ))}
      </Ruled>
    </Card>
  );
}
