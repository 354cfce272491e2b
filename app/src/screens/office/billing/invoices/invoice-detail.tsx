import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { deleteDraft, getInvoice, mailInvoice } from '@berlina/domain/billing/invoice-endpoints';
import type { Invoice } from '@berlina/domain/billing/invoices';
import { nameMissingDetails, usesFatturaPa } from '@berlina/domain/billing/italian-tax';
import { documentNames, invoiceTitle } from '@berlina/domain/billing/titles';

import { useBillingFiles } from '@/api/billing';
import { useReply, useWrite } from '@/api/hooks';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Fact } from '@/components/common/facts';
import { Row } from '@/components/common/layout';
import { Loaded } from '@/components/common/loaded';
import { Screen } from '@/components/common/screen';
import { useGoBack } from '@/hooks/use-go-back';
import { useDevice, usePreference } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import { gridAction } from '../parts/button-looks';
import { DeleteButton } from '../parts/delete-button';
import { DocumentHero } from '../parts/document-cards';
import type { DetailProps } from '../parts/document-list';
import { LinesCard } from '../parts/lines';
import { PdfButtons } from '../parts/pdf-buttons';
import { MailBanner, MailButton } from '../parts/sending';
import { InvoiceChip } from './invoice-card';
import { Corrections, hasNextStep, InvoiceNextStep } from './invoice-steps';

function Notices({ invoice }: { invoice: Invoice }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const [language] = usePreference('language');
  const { kind, counterpart, missingDetails, clientId } = invoice;
  const addDetails = (): void =>
    missingDetails.some((detail) => detail.startsWith('buyer'))
      ? navigation.navigate('EditEntry', { registry: 'clients', id: clientId })
      : navigation.navigate('BillingSettings');

  return (
    <>
      {counterpart && (
        <Banner
          icon="undo"
          message={t(`invoices.counterpartOf.${kind}`, counterpart)}
          onPress={() => navigation.dispatch(StackActions.push('Invoice', { invoiceId: counterpart.id }))}
        />
      )}
      <MailBanner mail={invoice.mail} />
      {missingDetails.length > 0 && (
        <Banner
          tone="warning"
          message={t('invoices.xmlNeeds', { details: nameMissingDetails(missingDetails, language) })}
          onPress={addDetails}
        />
      )}
    </>
  );
}

function Actions({ invoice }: { invoice: Invoice }): ReactElement {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const { documents } = useDevice();
  const files = useBillingFiles();
  const mail = useWrite(mailInvoice);
  const isDraft = invoice.status === 'draft';
  const edit = (): void => navigate('InvoiceEditor', { clientId: invoice.clientId, draftId: invoice.id });
  const downloadXml = async (): Promise<void> => documents.share(await files.invoiceXml(invoice));

  return (
    <Row wrap gap="sm">
      <PdfButtons fetchPdf={() => files.invoicePdf(invoice)} />
      {isDraft ? (
        <Button {...gridAction} icon="pencil-outline" label={t('common.edit')} onPress={edit} />
      ) : (
        <MailButton
          {...gridAction}
          to={invoice.clientEmail}
          send={(body) => mail.mutateAsync({ params: invoice, body })}
        />
      )}
      {!isDraft && usesFatturaPa(invoice.seller) && (
        <Button {...gridAction} icon="xml" label="FatturaPA" onPress={downloadXml} />
      )}
    </Row>
  );
}

export function InvoiceDetail({ id, onGone, beside }: DetailProps): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const [language] = usePreference('language');
  const remove = useWrite(deleteDraft);
  const dated = (day: string | null): string | null => day && formats.day(day);

  return (
    <Loaded query={useReply(getInvoice, { params: { id } })}>
      {(invoice) => (
        <>
          <DocumentHero
            title={invoiceTitle(invoice, language)}
            chip={<InvoiceChip invoice={invoice} />}
            document={invoice}
          >
            <Fact label={t('invoicing.issueDate')} value={dated(invoice.issueDate) ?? t('invoices.notIssued')} />
            <Fact
              label={t(invoice.paidOn ? 'invoices.paidOn' : 'invoices.due')}
              value={dated(invoice.paidOn ?? invoice.dueDate)}
            />
          </DocumentHero>
          <Notices invoice={invoice} />
          <Actions invoice={invoice} />
          {beside && hasNextStep(invoice) && (
            <Row>
              <InvoiceNextStep invoice={invoice} />
            </Row>
          )}
          <LinesCard document={invoice} />
          {invoice.status === 'draft' ? (
            <DeleteButton texts="invoices" remove={() => remove.mutateAsync({ params: invoice }).then(onGone)} />
          ) : (
            !invoice.counterpart && <Corrections invoice={invoice} />
          )}
        </>
      )}
    </Loaded>
  );
}

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactElement {
  const [language] = usePreference('language');
  const id = route.params.invoiceId;
  const { data: invoice } = useReply(getInvoice, { params: { id } });
  const footer = invoice && hasNextStep(invoice) && <InvoiceNextStep invoice={invoice} />;
  return (
    <Screen title={documentNames[language][invoice?.kind ?? 'invoice']} footer={footer}>
      <InvoiceDetail id={id} onGone={useGoBack()} />
    </Screen>
  );
}
