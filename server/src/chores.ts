import type { Chore } from './core/chores';
import { forgetOldPositions } from './driving/positions';
import { deliverMail } from './mail/deliver-mail';

export const chores: Chore[] = [deliverMail, forgetOldPositions];
