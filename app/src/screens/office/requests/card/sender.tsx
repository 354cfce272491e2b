import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { senderOf } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { ListRow } from '@/components/common/list-row';
import { radius } from '@/constants/layout';
import { useTimeWords } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';

const sourceIcons = { email: 'email-outline', website: 'web', pasted: 'content-paste' } as const;

export function Sender({ request, onPress }: { request: BookingRequest; onPress?: () => void }): ReactElement {
  const t = useTranslate();
  const { ago } = useTimeWords();
  const { goldFill } = usePalette();
  return (
    <ListRow
      icon={sourceIcons[request.source]}
      title={senderOf(request) ?? t('requests.unknownSender')}
      detail={`${t(`requests.sources.${request.source}`)}, ${ago(request.receivedAt)}`}
      onPress={onPress}
    >
      {onPress && !request.opened ? (
        <View role="img" aria-label={t('requests.isNew')} style={[styles.dot, { backgroundColor: goldFill }]} />
      ) : undefined}
    </ListRow>
  );
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, marginRight: 5, borderRadius: radius.pill } });
