import type { ReactElement } from 'react';

import type { Absence } from '@berlina/domain/planning/absences';

import { ListRow } from '@/components/common/list-row';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

const icons = {
  sick: 'thermometer',
  leave: 'beach',
  workshop: 'wrench-outline',
  other: 'calendar-remove-outline',
} as const;

interface Props {
  absence: Absence;
  jobCount: number;
  onPress?: () => void;
}

export function AbsenceRow({ absence: { name, reason, firstDay, lastDay }, jobCount, onPress }: Props): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const days = [...new Set([firstDay, lastDay])].map((day) => formats.day(day, 'short')).join(' – ');
  const toDo = jobCount > 0 ? `\n${t('away.toReassign', { count: jobCount })}` : '';

  return (
    <ListRow
      icon={icons[reason]}
      tone={jobCount > 0 ? 'warning' : 'gold'}
      title={name}
      detail={`${t(`away.reason.${reason}`)}, ${days}${toDo}`}
      onPress={onPress}
    />
  );
}
