import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { senderOf } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { height, radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useOnline } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { useDesk } from '../request-desk';

/** Whom Confirm will bill. */
export function Payer({ request }: { request: BookingRequest }): ReactElement {
  const t = useTranslate();
  const desk = useDesk();
  const name = request.clientName ?? senderOf(request);
  return (
    <Touchable
      disabled={!useOnline()}
      onPress={() => desk.ask('payer', request)}
      style={[styles.row, { backgroundColor: usePalette().background }]}
    >
      <Icon name="receipt-text-outline" colour="secondary" />
      <Text variant="small" colour="secondary" grow>
        {t('requests.billTo')} <Text variant="smallStrong">{name}</Text>
        {request.clientName ? null : ` (${t('requests.newClient').toLowerCase()})`}
      </Text>
      <Icon name="chevron-down" colour="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: height.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.banner,
  },
});
