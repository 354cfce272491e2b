import type { ReactElement } from 'react';

import { isOpen } from '@berlina/domain/jobs/status';
import { tripLine } from '@berlina/domain/requests/labels';
import { isAboutJob } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Banner } from '@/components/common/banner';
import { Chip } from '@/components/common/chip';
import { Detail } from '@/components/common/facts';
import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { JobLink } from './job-link';

const replyIcons = { none: 'email-off-outline', queued: 'email-fast-outline', sent: 'email-check-outline' } as const;

/** How a request was answered, and whether the customer has heard. */
export function Outcome({ request }: { request: BookingRequest }): ReactElement {
  const t = useTranslate();
  const trip = tripLine(request.parsed, useFormats()) || request.subject;
  const { kind, status, job, returnJob, rejectReason } = request;
  const reply = request.reply ?? 'none';
  const replyNews = t(`requests.reply.${reply}`, { email: request.fromEmail ?? '' });
  const isReplyStuck = reply === 'failed' || reply === 'delayed';

  return (
    <>
      <Row gap="sm" spread wrap>
        {status === 'confirmed' ? (
          <Chip tone="success" icon="check" label={t(`requests.confirmed.${kind}`)} />
        ) : (
          <Chip tone="danger" icon="close" label={t('requests.rejected')} />
        )}
        {!isReplyStuck && <Detail icon={replyIcons[reply]} text={replyNews} />}
      </Row>
      {isReplyStuck && (
        <Banner tone={reply === 'failed' ? 'danger' : 'warning'} icon="email-alert-outline" message={replyNews} />
      )}
      {job && <JobLink job={job} />}
      {!job && trip ? <Text variant="strong">{trip}</Text> : null}
      {rejectReason ? <Text colour="secondary">“{rejectReason}”</Text> : null}
      {returnJob && isAboutJob(request) && isOpen(returnJob.status) && (
        <Banner tone="warning" message={t('requests.returnUntouched')} />
      )}
      {returnJob && <JobLink isReturn job={returnJob} />}
    </>
  );
}
