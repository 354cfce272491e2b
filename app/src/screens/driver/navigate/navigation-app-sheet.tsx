import { type ReactElement, useState } from 'react';

import { Rule } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { Toggle } from '@/components/common/toggle';
import type { NavigationApp } from '@/device/device';
import { useTranslate } from '@/hooks/use-translate';

import { navigationApps } from './navigation-links';

interface Props {
  address: string;
  installed: NavigationApp[];
  onChoose: (app: NavigationApp, always: boolean) => void;
  onClose: () => void;
}

export function NavigationAppSheet({ address, installed, onChoose, onClose }: Props): ReactElement {
  const t = useTranslate();
  const [always, setAlways] = useState(false);
  return (
    <Sheet title={t('navigate.with')} onClose={onClose}>
      <Text colour="secondary">{address}</Text>
      <Toggle label={t('navigate.always')} detail={t('navigate.alwaysHint')} value={always} onChange={setAlways} />
      <Rule />
      {installed.map((app) => (
        <ListRow
          key={app}
          icon={navigationApps[app].icon}
          title={navigationApps[app].label}
          onPress={() => onChoose(app, always)}
        />
      ))}
    </Sheet>
  );
}
