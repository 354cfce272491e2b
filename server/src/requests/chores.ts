import type { Chore } from '../core/chores';
import { watchMailboxes, watchMailboxesBetweenMinutes } from './mailbox/watch-mailboxes';
import { remindOffice } from './remind-office';

export const requestChores: Chore[] = [watchMailboxes, watchMailboxesBetweenMinutes, remindOffice];
