import { Children, type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { height, space } from '@/constants/layout';
import { useTranslate } from '@/hooks/use-translate';

/** Fields side by side, or one under the other where they don't fit. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row top wrap>
      {Children.map(children, (field) => field && <View style={styles.cell}>{field}</View>)}
    </Row>
  );
}

/** A card of fields that few people need. Pass `open` while one of them has an error. */
export function MoreFields({ open, children }: PropsWithChildren<{ open?: boolean }>): ReactElement {
  const t = useTranslate();
  const [isOpen, setOpen] = useState(false);
  if (open && !isOpen) setOpen(true);

  return (
    <Card>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.handle}>
        <Text variant="strong">{t('common.more')}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} colour="secondary" />
      </Touchable>
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: height.touch,
    marginVertical: -space.sm,
  },
});
