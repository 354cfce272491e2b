import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Space, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
  top?: boolean;
}

export function Row({ spread, wrap, top, style, ...props }: RowProps): ReactElement {
  return (
    <Stack {...props} style={[styles.row, spread && styles.spread, wrap && styles.wrap, top && styles.top, style]} />
  );
}

export function Rule(): ReactElement {
  return <View style={[styles.rule, { backgroundColor: usePalette().divider }]} />;
}

/** Its children with a line between each two. */
export function Ruled({ children }: PropsWithChildren): ReactElement[] {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Rule />}
        {child}
      </Fragment>
    ));
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  rule: { height: 1 },
});
