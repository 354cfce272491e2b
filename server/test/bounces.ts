const fromMailerDaemon = { from: 'Mail Delivery System <MAILER-DAEMON@mx.example.test>', subject: 'Delivery status' };

/** An RFC 3464 notification about the mail with `messageId`, as an argument for `rawEmail`. */
export function buildStatusNotification(messageId: string, { action = 'failed', references = '' } = {}) {
  const lines = [
    '--part',
    'Content-Type: text/plain',
    '',
    'This is the mail system at mx.example.test.',
    '--part',
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; mx.example.test',
    '',
    'Final-Recipient: rfc822; claire@customer.test',
    `Action: ${action}`,
    `Status: ${action === 'failed' ? '5.1.1' : '4.4.1'}`,
    '--part',
    'Content-Type: text/rfc822-headers',
    '',
    `References: ${references}`,
    `Message-ID: ${messageId}`,
    '--part--',
  ];
  const headers = { 'Content-Type': 'multipart/report; report-type=delivery-status; boundary=part' };
  return { ...fromMailerDaemon, headers, text: lines.join('\n') };
}

/** qmail has no status part, and quotes the returned mail in its text. */
export function buildQmailBounce(messageId: string) {
  const lines = [
    'Hi. This is the qmail-send program at mx.example.test.',
    '',
    '<claire@customer.test>:',
    'No such mailbox. (#5.1.1)',
    '',
    '--- Below this line is a copy of the message.',
    '',
    `Message-ID: ${messageId}`,
  ];
  return { ...fromMailerDaemon, text: lines.join('\n') };
}
