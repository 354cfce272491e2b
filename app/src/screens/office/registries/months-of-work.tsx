import { type ReactElement, useState } from 'react';

import { monthOf, shiftMonth } from '@berlina/domain/core/time';
import { type MonthOfWork, MONTHS_SHOWN, type WorkingRegistry } from '@berlina/domain/registries/activity';

import { useMonthsOfWork } from '@/api/registries';
import { type Bar, BarChart } from '@/components/common/bar-chart';
import { Card } from '@/components/common/card';
import { Fact, Facts } from '@/components/common/facts';
import { Rule } from '@/components/common/layout';
import { Loaded } from '@/components/common/loaded';
import { MonthStepper } from '@/components/common/month-stepper';
import { SectionTitle } from '@/components/common/section-title';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

/** A supplier's cost, or a vehicle's kilometres and expenses, month by month. */
export function MonthsOfWork({ registry, id }: { registry: WorkingRegistry; id: string }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const thisMonth = monthOf(useToday());
  const [{ month, until }, setView] = useState({ month: thisMonth, until: thisMonth });
  const months = useMonthsOfWork(registry, id, until);
  const chosen = months.data?.find((work) => work.month === month);
  const isVehicle = registry === 'vehicles';

  const choose = (next: string): void => {
    const pages = next > until ? 1 : next <= shiftMonth(until, -MONTHS_SHOWN) ? -1 : 0;
    setView({ month: next, until: shiftMonth(until, pages * MONTHS_SHOWN) });
  };
  const barOf = ({ month: key, km, costCents }: MonthOfWork): Bar => ({
    key,
    value: isVehicle ? km : costCents,
    label: formats.day(`${key}-01`, 'shortMonth'),
    description: `${formats.day(`${key}-01`, 'month')}: ${isVehicle ? formats.km(km) : formats.money(costCents)}`,
  });

  return (
    <>
      <SectionTitle title={t(`entry.months.title.${registry}`)} />
      <Loaded query={months}>
        {(shown) => (
          <Card>
            <MonthStepper month={month} onChange={choose} />
            <BarChart bars={shown.map(barOf)} selectedKey={month} onSelect={choose} />
            <Rule />
            <Facts>
              {isVehicle && (
                <Fact large label={t('entry.months.driven')} value={chosen ? formats.km(chosen.km) : '…'} />
              )}
              <Fact
                large
                label={t(`entry.months.cost.${registry}`)}
                value={chosen ? formats.money(chosen.costCents) : '…'}
              />
              {!isVehicle && (
                <Fact large label={t('entry.jobs.title')} value={chosen ? formats.number(chosen.jobCount) : '…'} />
              )}
            </Facts>
          </Card>
        )}
      </Loaded>
    </>
  );
}
