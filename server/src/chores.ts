import { accountChores } from './accounts/chores';
import { alertChores } from './alerts/chores';
import type { Chore } from './core/chores';
import { forgetOldPositions } from './driving/positions';
import { deliverMail } from './mail/deliver-mail';
import { requestChores } from './requests/chores';

export const chores: Chore[] = [deliverMail, forgetOldPositions, ...accountChores, ...alertChores, ...requestChores];
