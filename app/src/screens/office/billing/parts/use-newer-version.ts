import { useEffect, useEffectEvent } from 'react';

import type { Problem } from '@berlina/domain/core/problem';

/** Once the user has been told of a colleague's change, their next save goes over it. */
export function useNewerVersion(
  problem: Problem | null,
  version: number | undefined,
  adopt: (version: number) => void,
): void {
  const adoptNow = useEffectEvent(adopt);
  useEffect(() => {
    if (problem?.code === 'stale_version' && version) adoptNow(version);
  }, [problem, version]);
}
