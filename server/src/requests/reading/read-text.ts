import type { Reading, ReadingContext } from '@berlina/domain/requests/reading';

import { readMessage } from './read-message';

/** Reads pasted text, such as a WhatsApp message. */
export function readText(text: string, context: ReadingContext): Reading {
  return readMessage(
    { subject: '', body: text, sender: { name: null, email: null }, writtenAt: context.receivedAt },
    context,
  );
}
