import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTE_MS } from '@berlina/domain/core/time';
import { getRequestSources, renewFormKey } from '@berlina/domain/requests/endpoints';

import { useReply, useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Loaded } from '@/components/common/loaded';
import { askFirst, showToast } from '@/components/common/overlays';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/common/text';
import { radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { MailboxCard } from './mailbox-card';

/** Its child, another button, stands beside the one that copies. */
function Copyable({ text, label, children }: { text: string; label: string; children?: ReactElement }): ReactElement {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const copy = (): Promise<void> => otherApps.copyText(text).then(() => showToast({ message: t('common.copied') }));
  return (
    <>
      <View style={[styles.code, { backgroundColor: usePalette().background }]}>
        <Text variant="small" selectable>
          {text}
        </Text>
      </View>
      <Row gap="sm" wrap>
        <Button grow icon="content-copy" label={label} onPress={copy} />
        {children}
      </Row>
    </>
  );
}

function BookingPageCard({ url }: { url: string }): ReactElement {
  const t = useTranslate();
  const { otherApps } = useDevice();
  // In a frame taller than the screen, the answer to a booking would appear above what the customer sees.
  const embedCode = `<iframe src="${url}" title="${t('requestSources.page.frameTitle')}" style="width:100%; height:85vh; border:0"></iframe>`;
  return (
    <Card>
      <ListRow icon="web" title={t('requestSources.page.title')} />
      <Text colour="secondary">{t('requestSources.page.pitch')}</Text>
      <Copyable text={url} label={t('requestSources.page.copy')}>
        <Button grow icon="open-in-new" label={t('requestSources.page.open')} onPress={() => otherApps.open(url)} />
      </Copyable>
      <Text colour="secondary">{t('requestSources.page.embed')}</Text>
      <Copyable text={embedCode} label={t('requestSources.page.copyCode')} />
    </Card>
  );
}

function WebsiteFormCard({ url }: { url: string }): ReactElement {
  const t = useTranslate();
  const renew = useWrite(renewFormKey);

  async function askToRenew(): Promise<void> {
    const isSure = await askFirst({
      title: t('requestSources.form.renewTitle'),
      message: t('requestSources.form.renewMessage'),
      confirmLabel: t('requestSources.form.renew'),
      destructive: true,
    });
    if (isSure) await renew.mutateAsync({});
  }

  return (
    <Card>
      <ListRow icon="form-select" title={t('requestSources.form.title')} />
      <Text colour="secondary">{t('requestSources.form.pitch')}</Text>
      <Copyable text={url} label={t('requestSources.form.copy')}>
        <Button writes grow icon="key-outline" label={t('requestSources.form.renew')} onPress={askToRenew} />
      </Copyable>
    </Card>
  );
}

export function RequestSourcesScreen(): ReactElement {
  // A check that changes nothing isn't announced, so its time has to be fetched.
  const sources = useReply(getRequestSources, {}, { staleTime: 0, refetchInterval: MINUTE_MS / 2 });
  return (
    <Screen title={useTranslate()('requestSources.title')}>
      <Loaded query={sources}>
        {({ mailbox, bookingUrl, formUrl }) => (
          <>
            <MailboxCard mailbox={mailbox} />
            <BookingPageCard url={bookingUrl} />
            <WebsiteFormCard url={formUrl} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { padding: space.md, borderRadius: radius.banner } });
