import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { isOpen } from '@berlina/domain/jobs/status';
import type { SuggestedCrew } from '@berlina/domain/planning/crews';

import { atHand } from '@/api/hooks';
import { useSuggestedCrews } from '@/api/planning';
import { Button } from '@/components/common/button';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Detail, Details } from '@/components/common/facts';
import { Rule } from '@/components/common/layout';
import { Loaded } from '@/components/common/loaded';
import { Sheet } from '@/components/common/sheet';
import { ConnectionBanner } from '@/components/shell/connection-banner';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { CrewRow } from './crew-row';
import { useAssign } from './use-assign';

interface ChoiceProps {
  job: OfficeJob;
  crews: SuggestedCrew[];
  onClose: () => void;
}

function CrewChoice({ job, crews, onClose }: ChoiceProps): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const navigation = useNavigation();
  const { assign, pendingId } = useAssign(job, onClose);
  if (!isOpen(job.status)) return <EmptyState icon="check" message={t('assign.finished')} />;

  const addVehicle = (): void => {
    onClose();
    navigation.navigate('NewEntry', { registry: 'vehicles' });
  };

  return (
    <>
      <Details>
        <Detail icon="clock-outline" text={formats.dayAndTime(job.pickupAt, 'short')} />
        <Detail icon="account-multiple-outline" text={t('assign.passengers', { count: job.passengerCount })} />
        <Detail icon="map-marker-outline" text={job.pickupAddress} />
        <Detail icon="account-check-outline" text={job.driverName ?? job.supplierName} />
      </Details>
      <CardList
        query={atHand(crews)}
        renderItem={(crew) => (
          <>
            <Rule />
            <CrewRow job={job} crew={crew} pendingId={pendingId} onPress={() => assign(crew)} />
          </>
        )}
        empty={
          <EmptyState
            icon="car-outline"
            message={t('assign.noCrews')}
            action={{ label: t('firstSteps.vehicle.title'), writes: true, onPress: addVehicle }}
          />
        }
      />
    </>
  );
}

/** Drivers with their vehicles, best first. One tap assigns the job and closes the sheet. */
export function AssignSheet({ jobId, onClose }: { jobId: string; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();

  const openJob = (): void => {
    onClose();
    navigation.navigate('Job', { jobId });
  };

  return (
    <Sheet
      fixed
      title={t('assign.title')}
      onClose={onClose}
      footer={<Button grow label={t('assign.byHand')} onPress={openJob} />}
    >
      <ConnectionBanner />
      <Loaded query={useSuggestedCrews(jobId)}>{(reply) => <CrewChoice {...reply} onClose={onClose} />}</Loaded>
    </Sheet>
  );
}
