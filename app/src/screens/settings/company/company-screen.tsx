import type { ReactElement } from 'react';

import {
  type CompanyForm,
  companyForm,
  type CompanySettings,
  getCompany,
  listRegions,
  type Regions,
  updateCompany,
} from '@berlina/domain/accounts/company';
import { languageChoices } from '@berlina/domain/core/language';
import { formatPhone } from '@berlina/domain/core/phone';

import { useReply, useWrite } from '@/api/hooks';
import { Card } from '@/components/common/card';
import { askFirst, showToast } from '@/components/common/overlays';
import { PendingScreen } from '@/components/common/pending-screen';
import { SectionTitle } from '@/components/common/section-title';
import { FieldRow } from '@/components/forms/field-groups';
import { FormScreen } from '@/components/forms/form-frames';
import { ChoiceField, SegmentedField, ToggleField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import { NOT_SAVED, useEditor } from '@/components/forms/use-editor';
import { usePreference } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { SettingsGroup } from '../settings-group';
import { CompanyData } from './company-data';
import { LogoCard } from './logo-card';

/** Changes that reach what is already stored. */
function consequencesOf(form: CompanyForm, before: CompanySettings): ('timeZone' | 'currency' | 'tracking')[] {
  const changed = (['timeZone', 'currency'] as const).filter((field) => form[field] !== before[field]);
  return before.trackingEnabled && !form.trackingEnabled ? [...changed, 'tracking'] : changed;
}

function CompanyEditor({ company, regions }: { company: CompanySettings; regions: Regions }): ReactElement {
  const t = useTranslate();
  const { mutateAsync: update } = useWrite(updateCompany);
  const editor = useEditor({
    schema: companyForm,
    values: { ...company, phone: formatPhone(company.phone ?? '') },
    save: async (body) => {
      const message = consequencesOf(body, company)
        .map((change) => t(`company.consequences.${change}`))
        .join('\n\n');
      const agreed =
        !message || (await askFirst({ title: t('company.question'), message, confirmLabel: t('company.confirm') }));
      return agreed ? update({ body }) : NOT_SAVED;
    },
    onSaved: () => showToast({ message: t('company.saved') }),
  });

  return (
    <FormScreen title={t('settings.links.Company.title')} editor={editor}>
      <LogoCard />
      <SectionTitle quiet title={t('company.details')} />
      <Card>
        <TextField editor={editor} name="name" kind="name" label={t('company.name')} />
        <TextField editor={editor} name="address" kind="name" label={t('company.address')} />
        <FieldRow>
          <TextField editor={editor} name="vatNumber" kind="code" label={t('company.vatNumber')} />
          <ChoiceField editor={editor} name="country" choices={regions.countries} label={t('company.country')} />
        </FieldRow>
        <TextField editor={editor} name="phone" kind="phone" label={t('team.phone')} />
        <TextField
          editor={editor}
          name="replyEmail"
          kind="email"
          label={t('company.replyEmail')}
          hint={t('company.replyEmailHint')}
        />
      </Card>
      <SectionTitle quiet title={t('company.region')} />
      <Card>
        <ChoiceField editor={editor} name="timeZone" choices={regions.timeZones} label={t('company.timeZone')} />
        <ChoiceField editor={editor} name="currency" choices={regions.currencies} label={t('company.currency')} />
        <SegmentedField
          editor={editor}
          name="language"
          options={languageChoices}
          label={t('company.language')}
          hint={t('company.languageHint')}
        />
      </Card>
      <SettingsGroup title={t('settings.location.title')}>
        <ToggleField
          editor={editor}
          name="trackingEnabled"
          label={t('company.tracking')}
          hint={t('company.trackingHint')}
        />
      </SettingsGroup>
      <CompanyData />
    </FormScreen>
  );
}

export function CompanyScreen(): ReactElement {
  const t = useTranslate();
  const [language] = usePreference('language');
  const company = useReply(getCompany, {});
  const regions = useReply(listRegions, { query: { language } }, { staleTime: Infinity });
  if (company.data && regions.data) return <CompanyEditor company={company.data} regions={regions.data} />;

  return <PendingScreen title={t('settings.links.Company.title')} query={company.data ? regions : company} />;
}
