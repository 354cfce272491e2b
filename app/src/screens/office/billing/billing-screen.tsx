import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/button';
import { Screen } from '@/components/common/screen';
import { SettingsShortcut } from '@/components/common/screen-header';
import { Segmented } from '@/components/common/segmented';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';
import type { OfficeTabParams, ScreenProps, StackParams } from '@/navigation/routes';

import { ExportSheet } from './export-sheet';
import { InvoicesTab } from './invoices/invoices-tab';
import { QuotesTab } from './quotes/quotes-tab';
import { TakingsTab } from './takings/takings-tab';

const SECTIONS = ['quotes', 'invoices', 'takings'] as const;

export function BillingScreen({ route }: ScreenProps<'Billing'>): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const isWide = useWide();
  const today = useToday();
  const navigation = useNavigation<NavigationProp<OfficeTabParams & StackParams, 'Billing'>>();
  const [date = today, setDate] = useState<string>();
  const [isExporting, setExporting] = useState(false);
  const section = SECTIONS.find((name) => name === route.params?.show) ?? 'invoices';

  const newQuote = { label: t('quotes.new'), writes: true, onPress: () => navigation.navigate('NewQuote') };
  const newInvoice = { label: t('invoices.new'), writes: true, onPress: () => navigation.navigate('ToInvoice') };
  const tabs = (
    <Segmented
      label={t('tabs.Billing')}
      options={SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }))}
      value={section}
      onChange={(show) => navigation.setParams({ show })}
    />
  );
  const actions = (
    <>
      <Button
        round={!isWide}
        look="surface"
        icon="tray-arrow-up"
        label={t('billing.export.title')}
        onPress={() => setExporting(true)}
      />
      <SettingsShortcut />
    </>
  );

  return (
    <Screen
      overline={formats.day(section === 'takings' ? date : today, 'month')}
      title={t('tabs.Billing')}
      actions={actions}
      add={{ quotes: newQuote, invoices: newInvoice, takings: undefined }[section]}
      fixed
      fullWidth
    >
      {section === 'quotes' && <QuotesTab tabs={tabs} add={newQuote} />}
      {section === 'invoices' && <InvoicesTab tabs={tabs} />}
      {section === 'takings' && <TakingsTab tabs={tabs} date={date} onChoose={setDate} />}
      {isExporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}
