import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { hideFirstSteps } from '@berlina/domain/planning/endpoints';
import { type FirstStep, firstStep, type FirstSteps } from '@berlina/domain/planning/overview';

import { useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Chip } from '@/components/common/chip';
import { ListRow } from '@/components/common/list-row';
import { SectionTitle } from '@/components/common/section-title';
import { useTranslate } from '@/hooks/use-translate';

const icons = {
  vehicle: 'car-outline',
  driver: 'account-plus-outline',
  clients: 'file-import-outline',
  job: 'calendar-plus-outline',
  requests: 'inbox-arrow-down-outline',
} as const;

export function FirstStepsCard({ steps: { done } }: { steps: FirstSteps }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const hide = useWrite(hideFirstSteps);
  const progress = { done: Object.values(done).filter(Boolean).length, all: firstStep.options.length };

  const openers: Record<FirstStep, () => void> = {
    vehicle: () => navigation.navigate('NewEntry', { registry: 'vehicles' }),
    driver: () => navigation.navigate('Team'),
    clients: () => navigation.navigate('Import', { registry: 'clients' }),
    job: () => navigation.navigate('NewJob'),
    requests: () => navigation.navigate('RequestSources'),
  };

  return (
    <Card>
      <SectionTitle title={t('firstSteps.title')}>
        <Chip tone="gold" icon="flag-outline" label={t('firstSteps.progress', progress)} />
      </SectionTitle>
      {firstStep.options.map((step) => (
        <ListRow
          key={step}
          icon={done[step] ? 'check' : icons[step]}
          tone={done[step] ? 'success' : 'gold'}
          title={t(`firstSteps.${step}.title`)}
          detail={t(done[step] ? 'common.done' : `firstSteps.${step}.detail`)}
          onPress={openers[step]}
        />
      ))}
      <Button writes look="quiet" label={t('firstSteps.hide')} onPress={() => hide.mutateAsync({})} />
    </Card>
  );
}
