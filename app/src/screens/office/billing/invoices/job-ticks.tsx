import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { BillableJob } from '@berlina/domain/billing/to-invoice';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Chip } from '@/components/common/chip';
import { Row, Ruled, Stack } from '@/components/common/layout';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { Toggle, type ToggleProps } from '@/components/common/toggle';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { PriceSheet } from '../parts/price-sheet';

interface Ticks {
  ids: string[];
  set: (ids: string[]) => void;
}

interface Props {
  ticked: Ticks;
  rebilled: Ticks;
}

function tickFor({ ids, set }: Ticks, id: string): Pick<ToggleProps, 'value' | 'onChange'> {
  return {
    value: ids.includes(id),
    onChange: (isOn) => set(isOn ? [...ids, id] : ids.filter((other) => other !== id)),
  };
}

function PricedTick({ cents, ...toggle }: ToggleProps & { cents: number | null }): ReactElement {
  const { money } = useFormats();
  return (
    <Row gap="sm">
      <Stack grow>
        <Toggle {...toggle} />
      </Stack>
      <Text variant="strong" figures colour={toggle.value ? 'ink' : 'secondary'}>
        {cents === null ? '' : money(cents)}
      </Text>
    </Row>
  );
}

function JobTick({ job, ticked, rebilled, onPrice }: Props & { job: BillableJob; onPrice: () => void }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const tick = tickFor(ticked, job.id);
  const route = `${job.pickupAddress} → ${job.dropoffAddress ?? t('job.asDirected')}`;
  const remark = job.status === 'cancelled' ? t('invoicing.cancellationFee') : job.noShow && t('closing.noShow');

  return (
    <Stack gap="xs">
      <PricedTick
        {...tick}
        label={formats.dayAndTime(job.pickupAt, 'short')}
        detail={`${route}\n${[job.reference, job.passengerNames, remark].filter(Boolean).join(' · ')}`}
        cents={job.amountCents}
        disabled={job.amountCents === null}
      />
      {job.amountCents === null && (
        <Row spread wrap style={styles.underTick}>
          <Chip tone="warning" icon="alert-circle-outline" label={t('billing.noPrice')} />
          <Button writes look="tinted" label={t('billing.setPrice')} onPress={onPrice} />
        </Row>
      )}
      {tick.value && job.tollsAndParkingCents > 0 && !job.paidWith && (
        <Stack style={styles.underTick}>
          <PricedTick {...tickFor(rebilled, job.id)} label={t('invoicing.tolls')} cents={job.tollsAndParkingCents} />
        </Stack>
      )}
    </Stack>
  );
}

export function JobTicks({ jobs, ticked, rebilled }: Props & { jobs: BillableJob[] }): ReactElement {
  const t = useTranslate();
  const [unpriced, setUnpriced] = useState<BillableJob | null>(null);
  const pricedIds = jobs.filter(({ amountCents }) => amountCents !== null).map(({ id }) => id);
  const hasAll = pricedIds.every((id) => ticked.ids.includes(id));

  return (
    <>
      <SectionTitle title={t('invoicing.jobs')}>
        {pricedIds.length > 1 && (
          <Button
            look="plain"
            label={t(hasAll ? 'invoicing.untickAll' : 'invoicing.tickAll')}
            onPress={() => ticked.set(hasAll ? [] : pricedIds)}
          />
        )}
      </SectionTitle>
      <Card>
        {jobs.length === 0 && <Text colour="secondary">{t('invoicing.noJobs')}</Text>}
        <Ruled>
          {jobs.map((job) => (
            <JobTick key={job.id} job={job} ticked={ticked} rebilled={rebilled} onPrice={() => setUnpriced(job)} />
          ))}
        </Ruled>
      </Card>
      {unpriced && (
        <PriceSheet
          job={unpriced}
          label={t('billing.priceBeforeVat')}
          onPriced={() => tickFor(ticked, unpriced.id).onChange(true)}
          onClose={() => setUnpriced(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ underTick: { marginLeft: 38 } });
