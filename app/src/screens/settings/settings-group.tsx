import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '@/components/common/card';
import { Ruled } from '@/components/common/layout';
import { SectionTitle } from '@/components/common/section-title';

export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <SectionTitle quiet title={title} />
      <Card>
        <Ruled>{children}</Ruled>
      </Card>
    </>
  );
}
