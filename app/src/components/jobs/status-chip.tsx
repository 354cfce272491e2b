import type { ReactElement } from 'react';

import type { Tone } from '@berlina/domain/core/palette';
import type { JobStatus } from '@berlina/domain/jobs/status';

import { Chip } from '@/components/common/chip';
import type { IconName } from '@/components/common/icon';
import { useTranslate } from '@/hooks/use-translate';

export const statusLooks: Record<JobStatus, { tone: Tone; icon: IconName }> = {
  unassigned: { tone: 'warning', icon: 'alert-circle-outline' },
  assigned: { tone: 'info', icon: 'account-check-outline' },
  started: { tone: 'success', icon: 'steering' },
  closed: { tone: 'neutral', icon: 'check' },
  cancelled: { tone: 'danger', icon: 'close-circle-outline' },
};

export function StatusChip({ status }: { status: JobStatus }): ReactElement {
  return <Chip {...statusLooks[status]} label={useTranslate()(`job.status.${status}`)} />;
}
