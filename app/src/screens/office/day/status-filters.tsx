import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import { IconCircle } from '@/components/common/icon-circle';
import { Row, Stack } from '@/components/common/layout';
import { Segmented } from '@/components/common/segmented';
import { Text } from '@/components/common/text';
import { useTranslate } from '@/hooks/use-translate';

import { type DayFilter, type FilterProps, jobsUnder } from './day-filter';

const ALWAYS_OFFERED: DayFilter[] = ['all', 'unassigned', 'started'];
const OFFERED_IF_ANY: DayFilter[] = ['assigned', 'closed', 'cancelled', 'unseen'];

export function StatusTabs({ jobs, filter, onFilter }: FilterProps): ReactElement {
  const t = useTranslate();
  const countOf = (value: DayFilter): number | undefined => jobs && jobsUnder(value, jobs).length;
  const offered = [...ALWAYS_OFFERED, ...OFFERED_IF_ANY.filter((value) => value === filter || countOf(value))];
  const options = offered.map((value) => ({ value, label: `${t(`day.filter.${value}`)} ${countOf(value) ?? ''}` }));
  return <Segmented label={t('day.filter.label')} options={options} value={filter} onChange={onFilter} />;
}

const TILES = [
  { value: 'all', icon: 'format-list-bulleted' },
  { value: 'unassigned', icon: 'alert-circle-outline' },
  { value: 'started', icon: 'steering' },
  { value: 'unseen', icon: 'bell-outline' },
] as const;

/** The day in four figures. A click on one filters by it, and a second click undoes that. */
export function StatusTiles({ jobs, filter, onFilter }: FilterProps): ReactElement {
  const t = useTranslate();
  return (
    <Row style={styles.tiles}>
      {TILES.map(({ value, icon }) => (
        <Card
          key={value}
          outline={value === filter && value !== 'all' ? 'goldFill' : undefined}
          onPress={() => onFilter(value === filter ? 'all' : value)}
          style={styles.tile}
        >
          <Stack gap="none" grow>
            <Text variant="small" colour="secondary">
              {t(`day.tile.${value}`)}
            </Text>
            <Text variant="title">{jobs ? jobsUnder(value, jobs).length : '–'}</Text>
          </Stack>
          <IconCircle icon={icon} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 0 },
});
