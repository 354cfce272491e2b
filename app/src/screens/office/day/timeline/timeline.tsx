import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import type { Query } from '@/api/hooks';
import { Card } from '@/components/common/card';
import { Loaded } from '@/components/common/loaded';
import { AssignSheet } from '@/components/planning/assign-sheet';
import { space } from '@/constants/layout';

import { LaneGrid } from './lane-grid';
import { type LaneKind, useLanes } from './use-lanes';

interface Props {
  by: LaneKind;
  date: string;
  query: Query<OfficeJob[]>;
}

export function Timeline({ by, date, query }: Props): ReactElement {
  const lanes = useLanes(by, date, query.data);
  const [assigningId, setAssigningId] = useState<string | null>(null);

  return (
    <Card style={styles.card}>
      <Loaded query={query}>{() => <LaneGrid key={date} date={date} lanes={lanes} onAssign={setAssigningId} />}</Loaded>
      {assigningId !== null && <AssignSheet jobId={assigningId} onClose={() => setAssigningId(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, marginBottom: space.xl, paddingVertical: 0, overflow: 'hidden' },
});
