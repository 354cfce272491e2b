import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { answerQuote, mailQuote, type Quote, type QuoteAnswer } from '@berlina/domain/billing/quotes';

import { useBillingFiles } from '@/api/billing';
import { useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import type { IconName } from '@/components/common/icon';
import { Row } from '@/components/common/layout';
import { SectionTitle } from '@/components/common/section-title';
import { useTranslate } from '@/hooks/use-translate';

import { gridAction, mainAction } from '../parts/button-looks';
import { PdfButtons } from '../parts/pdf-buttons';
import { MailButton } from '../parts/sending';

function QuoteMailButton({ quote, isNextStep }: { quote: Quote; isNextStep?: boolean }): ReactElement {
  const t = useTranslate();
  const mail = useWrite(mailQuote);
  const look = isNextStep ? { ...mainAction, label: t('billing.mail.title') } : gridAction;
  return <MailButton {...look} to={quote.clientEmail} send={(body) => mail.mutateAsync({ params: quote, body })} />;
}

export function QuoteNextStep({ quote }: { quote: Quote }): ReactElement {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const { id: quoteId, jobId, status } = quote;

  if (status === 'draft') return <QuoteMailButton isNextStep quote={quote} />;
  const step = jobId
    ? { label: t('quotes.openJob'), writes: false, onPress: () => navigate('Job', { jobId }) }
    : { label: t('quotes.convert'), onPress: () => navigate('ConvertQuote', { quoteId }) };
  return <Button {...mainAction} icon="car-outline" disabled={status === 'declined'} {...step} />;
}

export function QuoteActions({ quote }: { quote: Quote }): ReactElement {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const files = useBillingFiles();
  const { id: quoteId, status, returnJobId } = quote;
  return (
    <Row wrap gap="sm">
      <PdfButtons fetchPdf={() => files.quotePdf(quote)} />
      {status !== 'draft' && <QuoteMailButton quote={quote} />}
      {returnJobId !== null && (
        <Button
          {...gridAction}
          writes={false}
          icon="arrow-u-left-top"
          label={t('quotes.openReturn')}
          onPress={() => navigate('Job', { jobId: returnJobId })}
        />
      )}
      {(status === 'draft' || status === 'sent') && (
        <Button
          {...gridAction}
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigate('EditQuote', { quoteId })}
        />
      )}
    </Row>
  );
}

export function ClientsAnswer({ quote }: { quote: Quote }): ReactElement {
  const t = useTranslate();
  const record = useWrite(answerQuote);
  const button = (answer: QuoteAnswer, icon: IconName): ReactElement => (
    <Button
      {...gridAction}
      icon={icon}
      label={t(answer ? `quotes.status.${answer}` : 'quotes.takeBackAnswer')}
      onPress={() => record.mutateAsync({ params: quote, body: { answer } })}
    />
  );
  if (quote.status === 'accepted' || quote.status === 'declined') return <Row>{button(null, 'undo')}</Row>;
  return (
    <>
      <SectionTitle title={t('quotes.answer')} />
      <Row gap="sm">
        {button('declined', 'close')}
        {button('accepted', 'check')}
      </Row>
    </>
  );
}
