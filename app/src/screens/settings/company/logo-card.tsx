import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getLogo, MAX_LOGO_BYTES, removeLogo, uploadLogo } from '@berlina/domain/accounts/company';
import { lightPalette } from '@berlina/domain/core/palette';
import { Problem } from '@berlina/domain/core/problem';

import { useReply, useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/layout';
import { radius, space } from '@/constants/layout';
import { useServices } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { ActionRow } from '../action-row';

export function LogoCard(): ReactElement {
  const t = useTranslate();
  const { api, device } = useServices();
  const logo = useReply(getLogo, {});
  const { mutateAsync: remove } = useWrite(removeLogo);
  const uri = logo.data?.dataUrl;

  const choose = async (): Promise<void> => {
    const file = await device.documents.choose();
    if (!file) return;
    if (file.size > MAX_LOGO_BYTES) throw new Problem('logo_too_large');
    await api.call(
      uploadLogo,
      {},
      { data: await file.read(), headers: { 'Content-Type': 'application/octet-stream' } },
    );
    await logo.refetch();
  };

  return (
    <Card>
      {uri ? (
        <Row>
          <View style={styles.paper}>
            <Image
              accessibilityLabel={t('company.logo.title')}
              source={{ uri }}
              resizeMode="contain"
              style={styles.logo}
            />
          </View>
          <Button
            round
            writes
            look="danger"
            icon="trash-can-outline"
            label={t('company.logo.remove')}
            onPress={() => remove({})}
          />
        </Row>
      ) : null}
      <ActionRow
        writes
        icon="image-outline"
        label={t(uri ? 'company.logo.change' : 'company.logo.add')}
        detail={t('company.logo.hint')}
        onPress={choose}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Light in dark mode too, like the invoice that it is printed on.
  paper: { flex: 1, padding: space.md, borderRadius: radius.banner, backgroundColor: lightPalette.background },
  logo: { height: 64 },
});
