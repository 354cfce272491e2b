import type { PropsWithChildren, ReactElement } from 'react';

import { Row } from './layout';
import { Text } from './text';

/** Stands above a card. Its children, such as a total or a button, stand at the end. */
export function SectionTitle({
  title,
  quiet,
  children,
}: PropsWithChildren<{ title: string; quiet?: boolean }>): ReactElement {
  return (
    <Row spread>
      <Text role="heading" aria-level={2} variant={quiet ? 'small' : 'heading'} colour={quiet ? 'secondary' : 'ink'}>
        {title}
      </Text>
      {children}
    </Row>
  );
}
