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
 * Opening a job counts as seeing the alerts that this device has about it. One that arrives later stays unseen, because
 * a screen left open in a cradle proves nothing.
 */
export function useMarkAlertsSeen(jobId: string): void {
  const inbox = useSignedIn().alerts;
  const isLoaded = useStore(inbox, ({ alerts }) => alerts !== undefined);
  useFocusEffect(
    useCallback(() => {
      if (isLoaded) void inbox.markSeen((alert) => alert.jobId === jobId);
    }, [inbox, isLoaded, jobId]),
  );
}
