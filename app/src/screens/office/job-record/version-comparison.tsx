import type { ReactElement } from 'react';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { Fact } from '@/components/common/facts';
import { Row, Rule, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

const COMPARED_FIELDS = ['status', 'driverName', 'vehiclePlate', 'startKm', 'endKm', 'paid'] as const;

interface Props {
  officeVersion: OfficeJob;
  driverVersion: OfficeJob;
}

/** The fields in which the two versions of a job differ, side by side. */
export function VersionComparison({ officeVersion, driverVersion }: Props): ReactElement | null {
  const t = useTranslate();
  const formats = useFormats();
  const none = t('editor.none');

  function formatFields(job: OfficeJob): Record<(typeof COMPARED_FIELDS)[number], string> {
    return {
      status: t(`job.status.${job.status}`),
      driverName: job.driverName ?? job.supplierName ?? none,
      vehiclePlate: job.vehiclePlate ?? none,
      startKm: job.startKm === null ? none : formats.km(job.startKm),
      endKm: job.endKm === null ? none : formats.km(job.endKm),
      paid: t(job.paid ? 'common.yes' : 'common.no'),
    };
  }

  const officeValues = formatFields(officeVersion);
  const driverValues = formatFields(driverVersion);
  const differingFields = COMPARED_FIELDS.filter((field) => officeValues[field] !== driverValues[field]);
  if (differingFields.length === 0) return null;

  return (
    <>
      <Rule />
      <Row top>
        <Text variant="smallStrong" grow>
          {t('record.officeVersion')}
        </Text>
        <Text variant="smallStrong" colour="warning" grow>
          {t('record.driverVersion')}
        </Text>
      </Row>
      {differingFields.map((field) => (
        <Row key={field} top>
          <Stack grow>
            <Fact fullWidth label={t(`editor.field.${field}`)} value={officeValues[field]} />
          </Stack>
          <Stack grow>
            <Fact fullWidth label={t(`editor.field.${field}`)} value={driverValues[field]} />
          </Stack>
        </Row>
      ))}
    </>
  );
}
