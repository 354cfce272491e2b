import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/constants/layout';
import { useWide } from '@/hooks/use-wide';

import { Row, Stack } from './layout';

/** A list, with the chosen item's detail beside it on a wide screen. A phone opens the detail as a screen of its own. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const isWide = useWide();
  return (
    <Row gap="xl" grow style={styles.panes}>
      <Stack style={isWide ? styles.list : styles.rest}>{list}</Stack>
      {isWide && (
        <ScrollView
          tabIndex={0}
          style={styles.rest}
          contentContainerStyle={styles.detail}
          keyboardShouldPersistTaps="handled"
        >
          {detail}
        </ScrollView>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'stretch' },
  list: { width: '45%', maxWidth: 420 },
  rest: { flex: 1 },
  detail: { flexGrow: 1, gap: space.md, paddingBottom: space.xl },
});
