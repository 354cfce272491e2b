import type { Quote } from '@berlina/domain/billing/quotes';
import { formatPhone } from '@berlina/domain/core/phone';

export function formatPassenger({ passengerName, passengerPhone }: Quote): string {
  return [passengerName, passengerPhone && formatPhone(passengerPhone)].filter(Boolean).join(' · ');
}
