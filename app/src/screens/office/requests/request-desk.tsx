import { createContext, type PropsWithChildren, type ReactElement, use, useState } from 'react';

import { confirmRequest, correctRequest, reopenRequest } from '@berlina/domain/requests/endpoints';
import type { BookingRequest, Corrections } from '@berlina/domain/requests/schemas';

import { useRequestWrite } from '@/api/requests';
import { DateSheet } from '@/components/common/date-sheet';
import { askFirst, showToast } from '@/components/common/overlays';
import { NOT_SAVED } from '@/components/forms/use-editor';
import { useOverridableSave } from '@/components/jobs/use-overridable-save';
import { AssignSheet } from '@/components/planning/assign-sheet';
import { useDevice } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useExplain, useTranslate } from '@/hooks/use-translate';

import { JobChoiceSheet } from './sheets/job-choice-sheet';
import { PayerSheet } from './sheets/payer-sheet';
import { RejectSheet } from './sheets/reject-sheet';

type Question = 'date' | 'time' | 'returnDate' | 'returnTime' | 'payer' | 'job' | 'rejection';

/** What can be done with a request, from its card or its detail. */
interface Desk {
  open: (requestId: string) => void;
  ask: (question: Question, request: BookingRequest) => void;
  confirm: (request: BookingRequest, corrections?: Corrections) => Promise<BookingRequest | typeof NOT_SAVED>;
  correct: (request: BookingRequest, corrections: Corrections) => void;
  restore: (request: BookingRequest) => Promise<void>;
  assign: (jobId: string) => void;
}

const DeskContext = createContext<Desk | null>(null);

export function useDesk(): Desk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('Render this inside a RequestDesk.');
  return desk;
}

function QuestionSheet(props: { question: Question; request: BookingRequest; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { ClockPicker } = useDevice();
  const { correct } = useDesk();
  const { question, request, onClose } = props;

  if (question === 'rejection') return <RejectSheet {...props} />;
  if (question === 'payer') return <PayerSheet {...props} onPick={(clientId) => correct(request, { clientId })} />;
  if (question === 'job') return <JobChoiceSheet {...props} onPick={(jobId) => correct(request, { jobId })} />;
  const Picker = question === 'date' || question === 'returnDate' ? DateSheet : ClockPicker;
  return (
    <Picker
      title={t(`requests.fields.${question}`)}
      value={request.parsed[question]}
      onPick={(value) => correct(request, { [question]: value })}
      onClose={onClose}
    />
  );
}

interface Props extends PropsWithChildren {
  onOpen: Desk['open'];
  onConfirmed?: (request: BookingRequest) => void;
}

/** Holds the sheets, since a list's rows are recycled and can't. */
export function RequestDesk({ onOpen, onConfirmed, children }: Props): ReactElement {
  const t = useTranslate();
  const explain = useExplain();
  const formats = useFormats();
  const saveOverridably = useOverridableSave();
  const sendConfirmation = useRequestWrite(confirmRequest);
  const sendCorrections = useRequestWrite(correctRequest);
  const reopen = useRequestWrite(reopenRequest);
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const onClose = (): void => setSheet(null);

  const isSure = async ({ kind, job }: BookingRequest): Promise<boolean> =>
    kind !== 'cancellation' ||
    !job ||
    job.status === 'cancelled' ||
    askFirst({
      title: t('requests.cancelQuestion.title', { reference: job.reference }),
      message: `${job.clientName}, ${formats.dayAndTime(job.pickupAt, 'short')}`,
      confirmLabel: t('requests.confirm.cancellation'),
      cancelLabel: t('requests.cancelQuestion.keep'),
      destructive: true,
    });

  const desk: Desk = {
    open: onOpen,
    ask: (question, request) => setSheet(<QuestionSheet question={question} request={request} onClose={onClose} />),
    assign: (jobId) => setSheet(<AssignSheet jobId={jobId} onClose={onClose} />),
    correct: ({ id }, body) =>
      void sendCorrections({ params: { id }, body }).catch((error) =>
        showToast({ message: explain(error), isFailure: true }),
      ),
    confirm: async (request, corrections) => {
      if (!(await isSure(request))) return NOT_SAVED;
      const body = { ...corrections, jobId: request.jobId ?? undefined };
      const confirmed = await saveOverridably(({ overrideConflicts }) =>
        sendConfirmation({ params: { id: request.id }, body: { ...body, overrideConflicts } }),
      );
      if (confirmed !== NOT_SAVED) onConfirmed?.(confirmed);
      return confirmed;
    },
    restore: async ({ id, status }) => {
      const params = { id };
      await (status === 'rejected' ? reopen({ params }) : sendCorrections({ params, body: { kind: 'booking' } }));
      showToast({ message: t('requests.restored') });
    },
  };

  return (
    <DeskContext value={desk}>
      {children}
      {sheet}
    </DeskContext>
  );
}
