import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Problem } from '@berlina/domain/core/problem';
import { toWallTime } from '@berlina/domain/core/time';
import { returnsTooEarly } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Banner } from '@/components/common/banner';
import { Chip } from '@/components/common/chip';
import { Row } from '@/components/common/layout';
import { useNow } from '@/hooks/use-clock';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useExplain, useTranslate } from '@/hooks/use-translate';

import { useDesk } from '../request-desk';

/** What to know about a pending request before answering it. */
export function Flags({ request }: { request: BookingRequest }): ReactElement {
  const t = useTranslate();
  const explain = useExplain();
  const desk = useDesk();
  const navigation = useNavigation();
  const now = toWallTime(useNow(), useSignedIn().company.timeZone);
  const { kind, duplicate, followUpId, quoteId, unreadable, parsed } = request;
  const isPast = parsed.date !== null && `${parsed.date}T${parsed.time ?? '24'}` < now;

  return (
    <>
      {(kind !== 'booking' || duplicate || isPast) && (
        <Row gap="sm" wrap>
          {kind === 'change' && <Chip tone="info" icon="swap-horizontal" label={t('requests.kinds.change')} />}
          {kind === 'cancellation' && (
            <Chip tone="danger" icon="close-circle-outline" label={t('requests.kinds.cancellation')} />
          )}
          {duplicate && <Chip tone="warning" icon="content-duplicate" label={t('requests.duplicate')} />}
          {isPast && <Chip tone="warning" icon="clock-alert-outline" label={t('requests.past')} />}
        </Row>
      )}
      {unreadable !== null && <Banner tone="warning" message={t(`requests.unreadable.${unreadable}`)} />}
      {kind === 'booking' && returnsTooEarly(parsed) && (
        <Banner tone="warning" message={explain(new Problem('return_before_outward'))} />
      )}
      {quoteId !== null && (
        <Banner
          tone="gold"
          icon="file-edit-outline"
          message={t('requests.quoted')}
          onPress={() => navigation.navigate('Quote', { quoteId })}
        />
      )}
      {followUpId !== null && (
        <Banner tone="warning" message={t('requests.followUp')} onPress={() => desk.open(followUpId)} />
      )}
    </>
  );
}
