import type { ReactElement } from 'react';

import { obstacleTo, trayOf } from '@berlina/domain/requests/rules';
import type { BookingRequest, RequestJob } from '@berlina/domain/requests/schemas';

import { Button } from '@/components/common/button';
import { useTranslate } from '@/hooks/use-translate';

import { useDesk } from '../request-desk';

function jobToAssign({ kind, job, returnJob }: BookingRequest): RequestJob | null | undefined {
  return kind === 'cancellation' ? null : [job, returnJob].find((leg) => leg?.status === 'unassigned');
}

export function hasNextStep(request: BookingRequest): boolean {
  return request.status !== 'confirmed' || Boolean(jobToAssign(request));
}

interface Props {
  request: BookingRequest;
  tall?: boolean;
  /** In place of confirming the request as it stands. */
  onConfirm?: () => Promise<unknown>;
  /** Given while there are unsaved corrections. It takes the place of Reject. */
  onSave?: () => Promise<unknown>;
}

/** The next step for a request, as the children of a row. */
export function AnswerButtons({ request, tall, onConfirm, onSave }: Props): ReactElement | null {
  const t = useTranslate();
  const desk = useDesk();
  const main = { tall, writes: true, grow: true };

  if (request.status === 'confirmed') {
    const job = jobToAssign(request);
    if (!job) return null;
    const label = t(job === request.job ? 'requests.assign' : 'requests.assignReturn');
    return (
      <Button {...main} look="gold" icon="account-plus-outline" label={label} onPress={() => desk.assign(job.id)} />
    );
  }
  if (trayOf(request) !== 'pending') {
    return (
      <Button
        {...main}
        icon="inbox-arrow-up-outline"
        label={t('requests.restore')}
        onPress={() => desk.restore(request)}
      />
    );
  }
  return (
    <>
      <Button
        tall={tall}
        writes
        label={t(onSave ? 'common.save' : 'requests.reject')}
        onPress={onSave ?? (() => desk.ask('rejection', request))}
      />
      <Button
        {...main}
        look="gold"
        label={t(`requests.confirm.${request.kind}`)}
        disabled={obstacleTo(request) !== null}
        onPress={onConfirm ?? (() => desk.confirm(request))}
      />
    </>
  );
}
