import { useEffect } from 'react';

import { markRequestOpened } from '@berlina/domain/requests/endpoints';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { useWrite } from '@/api/hooks';
import { useOnline } from '@/hooks/use-services';

/** Once somebody has looked at a request, the office needs no reminder of it. */
export function useMarkOpened(request: BookingRequest | undefined): void {
  const { mutate } = useWrite(markRequestOpened);
  const id = useOnline() && request && !request.opened ? request.id : null;
  useEffect(() => {
    if (id) mutate({ params: { id } });
  }, [id, mutate]);
}
