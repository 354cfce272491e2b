import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { type Concern, concern } from '@berlina/domain/planning/overview';

import { useAttention, useJobsOfConcern } from '@/api/planning';
import { Card } from '@/components/common/card';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { Screen } from '@/components/common/screen';
import { Segmented } from '@/components/common/segmented';
import { PlannedJobs } from '@/components/planning/planned-jobs';
import { useTranslate } from '@/hooks/use-translate';

export function AttentionScreen(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<Concern>();
  const { data: counts } = useAttention();
  const concerns = concern.options.flatMap((value) => {
    const count = counts?.jobs[value];
    return count ? { value, label: t(`attention.${value}`, { count }) } : [];
  });
  // Once a concern is dealt with, the rest come back into view.
  const shown = concerns.find(({ value }) => value === chosen)?.value;

  const requests = counts?.requests ? (
    <Card>
      <ListRow
        icon="inbox-arrow-down-outline"
        title={t('attention.requests', { count: counts.requests })}
        detail={t('attention.requestsWaiting')}
        onPress={() => navigation.navigate('OfficeTabs', { screen: 'Requests' }, { pop: true })}
      />
    </Card>
  ) : undefined;

  return (
    <Screen title={t('attention.title')} fixed>
      {concerns.length > 1 && (
        <Segmented
          label={t('attention.title')}
          options={[{ value: undefined, label: t('day.filter.all') }, ...concerns]}
          value={shown}
          onChange={setChosen}
        />
      )}
      <PlannedJobs
        dated
        topOn={shown}
        query={useJobsOfConcern(shown)}
        header={requests}
        empty={<EmptyState icon="check" message={t('attention.empty')} />}
      />
    </Screen>
  );
}
