import type { ReactElement } from 'react';

import { type Entry, type EntryValues, type RegistryName, titleOf } from '@berlina/domain/registries/schemas';

import { Button } from '@/components/common/button';
import { CallButton } from '@/components/common/call-button';
import { HeroCard } from '@/components/common/card';
import { Row, Rule, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { EntryMark } from '@/components/registries/entry-row';
import { PaperChips } from '@/components/registries/paper-chips';
import { useEntryWords } from '@/components/registries/use-entry-words';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { useEntryActions } from './use-entry-actions';

function WaysToReach({ entry }: { entry: EntryValues }): ReactElement | null {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const { valueOf } = useEntryWords();
  const { phone, email, name = '' } = entry;
  if (!phone && !email) return null;

  return (
    <>
      <Rule />
      {phone ? (
        <Row gap="sm">
          <Text grow selectable figures>
            {valueOf(entry, 'phone')}
          </Text>
          <Button
            round
            look="tinted"
            icon="message-text-outline"
            label={t('entry.message', { name })}
            onPress={() => otherApps.open(`sms:${phone}`)}
          />
          <CallButton name={name} phone={phone} />
        </Row>
      ) : null}
      {email ? (
        <Row gap="sm">
          <Text grow selectable>
            {email}
          </Text>
          <Button
            round
            look="tinted"
            icon="email-outline"
            label={t('entry.write', { name })}
            onPress={() => otherApps.open(`mailto:${email}`)}
          />
        </Row>
      ) : null}
    </>
  );
}

interface Props {
  registry: RegistryName;
  entry: Entry;
  withActions?: boolean;
}

export function EntryHero({ registry, entry, withActions }: Props): ReactElement {
  const { valueOf, summaryOf } = useEntryWords();
  const { edit, newJob } = useEntryActions(registry, entry);
  const kind = 'plate' in entry ? summaryOf(entry) : valueOf(entry, 'kind') || valueOf(entry, 'category');

  return (
    <HeroCard>
      <Row>
        <EntryMark entry={entry} />
        <Stack gap="none" grow>
          <Text role="heading" aria-level={2} variant="time" selectable>
            {titleOf(entry)}
          </Text>
          {kind ? (
            <Text variant="small" colour="gold">
              {kind}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {'plate' in entry && <PaperChips vehicle={entry} />}
      <WaysToReach entry={entry} />
      {withActions && (
        <Row gap="sm" wrap>
          {newJob && <Button look="tinted" {...newJob} />}
          {edit && <Button {...edit} />}
        </Row>
      )}
    </HeroCard>
  );
}
