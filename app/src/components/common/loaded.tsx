import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isProblem, Problem } from '@berlina/domain/core/problem';

import type { Query } from '@/api/hooks';
import { radius } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useOnline } from '@/hooks/use-services';
import { useExplain, useTranslate } from '@/hooks/use-translate';

import { Card } from './card';
import { EmptyState } from './empty-state';
import { Stack } from './layout';

export function Skeleton(): ReactElement {
  const t = useTranslate();
  const bone = [styles.bone, { backgroundColor: usePalette().neutralTint }];
  return (
    <Stack role="progressbar" aria-label={t('common.loading')}>
      {[1, 0.7, 0.4].map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          {(['30%', '85%', '55%'] as const).map((width) => (
            <View key={width} style={[bone, { width }]} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}

/** Shows whatever data there is, however old. Without any, it shows why: loading, offline or failed. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const t = useTranslate();
  const explain = useExplain();
  const isOnline = useOnline();
  const { data, error, refetch } = query;
  const retry = { label: t('common.retry'), onPress: () => refetch() };

  if (data !== undefined && !isProblem(error, 'not_found', 'access_denied')) return children(data);
  if (!isOnline || isProblem(error, 'unreachable')) {
    return <EmptyState icon="cloud-off-outline" message={t('common.offline.notKept')} action={retry} />;
  }
  // A link that was cut short holds a malformed id. Trying again mends neither.
  if (isProblem(error, 'not_found', 'malformed')) {
    return <EmptyState icon="magnify" message={explain(new Problem('not_found'))} />;
  }
  return error ? <EmptyState icon="alert-circle-outline" message={explain(error)} action={retry} /> : <Skeleton />;
}

const styles = StyleSheet.create({ bone: { height: 16, borderRadius: radius.pill } });
