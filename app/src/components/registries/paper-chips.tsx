import type { ReactElement } from 'react';

import { type PaperWarning, paperWarnings, type VehiclePapers } from '@berlina/domain/registries/vehicle-papers';

import { Chip } from '@/components/common/chip';
import { Row } from '@/components/common/layout';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  vehicle: VehiclePapers;
  /** The day to judge by, such as a job's. Without it, today. */
  day?: string;
}

/** A vehicle's amber and red warnings. Nothing, when all is in order. */
export function PaperChips({ vehicle, day }: Props): ReactElement | null {
  const t = useTranslate();
  const formats = useFormats();
  const today = useToday();
  const warnings = paperWarnings(vehicle, day ?? today);
  if (warnings.length === 0) return null;

  const wordsFor = ({ paper, left }: PaperWarning): string => {
    if (paper === 'service') {
      return t(left < 0 ? 'papers.serviceOverdue' : 'papers.serviceDue', { km: formats.km(Math.abs(left)) });
    }
    const values = { paper: t(`papers.${paper}`), day: formats.day(vehicle[`${paper}ExpiresOn`] ?? today) };
    if (day && day !== today) return t('papers.lastsUntil', values);
    if (left < 0) return t('papers.expired', values);
    return left === 0 ? t('papers.expiresToday', values) : t('papers.expiresIn', { ...values, count: left });
  };

  return (
    <Row gap="xs" wrap>
      {warnings.map((warning) => (
        <Chip
          key={warning.paper}
          tone={warning.tone}
          icon={warning.tone === 'danger' ? 'alert-octagon-outline' : 'alert-circle-outline'}
          label={wordsFor(warning)}
        />
      ))}
    </Row>
  );
}
