import type { ReactElement } from 'react';

import { fieldInWords } from '@berlina/domain/requests/labels';
import { changedFields, tripOf } from '@berlina/domain/requests/rules';
import type { BookingRequest, RequestJob } from '@berlina/domain/requests/schemas';

import { Button } from '@/components/common/button';
import { Row, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { useDesk } from '../request-desk';
import { GapChip } from './gap-chip';
import { JobLink } from './job-link';

function Changes({ request: { id, parsed }, job }: { request: BookingRequest; job: RequestJob }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const desk = useDesk();
  const changed = changedFields(parsed, job);
  if (changed.length === 0)
    return (
      <Row>
        <GapChip label={t('requests.add.change')} onPress={() => desk.open(id)} />
      </Row>
    );

  return (
    <Stack gap="xs">
      {changed.map((field) => {
        const was = fieldInWords(field, tripOf(job)[field], formats);
        return (
          <Text key={field} colour="secondary">
            {t(`requests.fields.${field}`)} <Text variant="heading">{fieldInWords(field, parsed[field], formats)}</Text>
            {was ? t('requests.was', { was }) : null}
          </Text>
        );
      })}
    </Stack>
  );
}

/** The job that a change or cancellation seems to mean, and what a change would do to it. */
export function MeantJob({ request }: { request: BookingRequest }): ReactElement {
  const t = useTranslate();
  const desk = useDesk();
  const choose = (): void => desk.ask('job', request);
  if (!request.job)
    return (
      <Row>
        <GapChip label={t('requests.chooseJob')} onPress={choose} />
      </Row>
    );

  return (
    <>
      {request.kind === 'change' && <Changes request={request} job={request.job} />}
      <Stack gap="none">
        <JobLink job={request.job} />
        <Button writes look="plain" label={t('requests.otherJob')} onPress={choose} />
      </Stack>
    </>
  );
}
