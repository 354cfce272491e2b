import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useJobsOfDay } from '@/api/jobs';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { SettingsShortcut } from '@/components/common/screen-header';
import { JobCard } from '@/components/jobs/job-card';
import { useTimeWords, useToday } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

export function DayScreen({ route }: ScreenProps<'Day'>): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const newJob = { label: t('day.newJob'), writes: true, onPress: () => navigation.navigate('NewJob', { date }) };

  return (
    <Screen
      overline={useFormats().day(date, 'full')}
      title={useTimeWords().dayName(date)}
      actions={<SettingsShortcut />}
      add={newJob}
      fixed
      fullWidth
    >
      <CardList
        query={useJobsOfDay(date)}
        renderItem={(job) => <JobCard job={job} />}
        empty={<EmptyState icon="calendar-blank-outline" message={t('day.empty')} action={newJob} />}
      />
    </Screen>
  );
}
