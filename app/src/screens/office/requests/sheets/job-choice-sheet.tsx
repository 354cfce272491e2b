import { type ReactElement, useState } from 'react';

import { listLikelyJobs } from '@berlina/domain/requests/endpoints';
import type { BookingRequest, RequestJob } from '@berlina/domain/requests/schemas';

import { usePagedReply } from '@/api/hooks';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Icon } from '@/components/common/icon';
import { ListRow } from '@/components/common/list-row';
import { SearchBox } from '@/components/common/search-box';
import { Sheet } from '@/components/common/sheet';
import { statusLooks } from '@/components/jobs/status-chip';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  request: BookingRequest;
  onPick: (jobId: string) => void;
  onClose: () => void;
}

/** The open jobs that a change or cancellation may be about, likeliest first. */
export function JobChoiceSheet({ request, onPick, onClose }: Props): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const [q, setQ] = useState('');

  const renderJob = (job: RequestJob): ReactElement => (
    <ListRow
      {...statusLooks[job.status]}
      title={`${formats.dayAndTime(job.pickupAt, 'short')} · ${job.clientName}`}
      detail={`${job.reference} · ${job.pickupAddress}`}
      onPress={() => {
        onClose();
        onPick(job.id);
      }}
    >
      {job.id === request.jobId && <Icon name="check" colour="gold" />}
    </ListRow>
  );

  return (
    <Sheet fixed title={t('requests.chooseJob')} onClose={onClose}>
      <SearchBox label={t('requests.searchJobs')} value={q} onChange={setQ} />
      <CardList
        query={usePagedReply(listLikelyJobs, { params: { id: request.id }, query: { q } })}
        renderItem={renderJob}
        empty={<EmptyState icon="magnify" message={t('requests.noOpenJobs')} />}
      />
    </Sheet>
  );
}
