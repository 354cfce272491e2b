import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatReturnTime, type Quote } from '@berlina/domain/billing/quotes';
import { canBookReturn } from '@berlina/domain/requests/rules';

import { Banner } from '@/components/common/banner';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import type { JobEditor } from '../../job/use-job-editor';
import { formatPassenger } from './format-passenger';

/** Shows what the server adds from `quote` on saving, which has no field in the job form. */
export function CarriedOverDetails({ quote, editor }: { quote: Quote; editor: JobEditor }): ReactElement {
  const t = useTranslate();
  const [date, time, dropoff = null, passengerIds = []] = useWatch({
    control: editor.form.control,
    name: ['date', 'time', 'dropoffAddress', 'passengerIds'],
  });
  const passenger = formatPassenger(quote);
  const returnTime = formatReturnTime(quote, useFormats());
  const isReturnBookable = canBookReturn({ ...quote, date, time, dropoff });

  return (
    <>
      {passenger !== '' && passengerIds.length === 0 && (
        <Banner icon="account-outline" message={t('quotes.passengerAdded', { passenger })} />
      )}
      {returnTime !== '' && (
        <Banner
          tone={isReturnBookable ? 'neutral' : 'warning'}
          icon="arrow-u-left-top"
          message={t(isReturnBookable ? 'quotes.returnBooked' : 'quotes.returnNoted', { when: returnTime })}
        />
      )}
    </>
  );
}
