import type { ReactElement } from 'react';

import { useRequest } from '@/api/requests';
import { Loaded } from '@/components/common/loaded';

import { RequestDetail } from './request-detail';
import { useMarkOpened } from './use-mark-opened';

export interface Shown {
  id: string;
  /** Somebody picked it. One that a screen shows by itself may have been seen by nobody. */
  isChosen: boolean;
}

/** A request beside the list, on a wide screen. */
export function RequestPane({
  id,
  isChosen,
  onUnsavedChanges,
}: Shown & { onUnsavedChanges: (hasAny: boolean) => void }): ReactElement {
  const query = useRequest(id);
  useMarkOpened(isChosen ? query.data : undefined);
  return (
    <Loaded query={query}>
      {(request) => <RequestDetail key={id} request={request} onUnsavedChanges={onUnsavedChanges} />}
    </Loaded>
  );
}
