import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/text';

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <Text variant="small" colour="secondary">
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="small" colour={error ? 'danger' : 'secondary'}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
