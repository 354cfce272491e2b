import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { unseenMove } from '@berlina/domain/alerts/rules';
import type { Alert } from '@berlina/domain/alerts/schemas';

import type { Query } from '@/api/hooks';

import { useSignedIn } from './use-signed-in';

/** Newest first, with the reads that are still unsent. */
export function useAlerts(): Query<Alert[]> {
  const inbox = useSignedIn().alerts;
  const { alerts, error } = useStore(inbox);
  return { data: alerts, error, refetch: inbox.sync };
}

/** Null unless the job has moved since its driver last opened it. `previousPickupAt` is null if only addresses did. */
export function useUnseenMove(jobId: string): { previousPickupAt: string | null } | null {
  const { data } = useAlerts();
  return useMemo(() => unseenMove(data ?? [], jobId), [data, jobId]);
}

/**
 * Opening a job counts as seeing the alerts sent about it so far. One that comes later stays unseen, because a screen
 * left open in a cradle proves nothing.
 */
export function useMarkAlertsSeen(jobId: string): void {
  const inbox = useSignedIn().alerts;
  useFocusEffect(
    useCallback(() => {
      let isInView = true;
      const mark = (): unknown => isInView && inbox.markSeen((alert) => alert.jobId === jobId);
      mark();
      // A link in a mail opens the job before this device has the alert.
      void inbox.sync().then(mark);
      return () => {
        isInView = false;
      };
    }, [inbox, jobId]),
  );
}
