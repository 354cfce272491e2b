import type { Formats } from '@berlina/domain/core/format';
import type { DriverAction } from '@berlina/domain/driving/actions';

import type { Translate } from '@/locales/translator';

/** An action in plain words, with every figure that the office would need to enter it by hand. */
export function describeAction(action: DriverAction, t: Translate, formats: Formats): string {
  switch (action.kind) {
    case 'start':
      return t('unsent.action.start', { km: formats.km(action.startKm) });
    case 'close': {
      const facts = [
        t('unsent.action.close', { km: formats.km(action.endKm) }),
        action.paid && action.paymentMethod && t(`closing.paidBy.${action.paymentMethod}`).toLowerCase(),
        action.receivedCents !== null && formats.money(action.receivedCents),
        action.noShow && t('closing.noShow'),
        action.note,
      ];
      return facts.filter(Boolean).join(', ');
    }
    case 'addExpense':
    case 'changeExpense':
      return t(`unsent.action.${action.kind}`, {
        type: t(`job.expenseType.${action.type}`),
        amount: formats.money(action.amountCents),
        payer: t(`record.payer.${action.paidBy}`).toLowerCase(),
      });
    default:
      return t(`unsent.action.${action.kind}`);
  }
}
