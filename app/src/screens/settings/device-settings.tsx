import { type ReactElement, useEffect, useState } from 'react';

import { languageChoices } from '@berlina/domain/core/language';

import { type Choice, ChoiceSheet } from '@/components/common/choice-sheet';
import type { IconName } from '@/components/common/icon';
import type { NavigationApp } from '@/device/device';
import { useDevice, usePreference } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import type { Preferences } from '@/runtime/preferences';
import { navigationApps } from '@/screens/driver/navigate/navigation-links';

import { PermissionRow } from './permission-row';
import { SettingsGroup } from './settings-group';
import { SheetRow } from './sheet-row';

type ChosenHere = 'language' | 'appearance' | 'navigationApp';

interface PreferenceRowProps<Name extends ChosenHere> {
  name: Name;
  icon: IconName;
  choices: readonly Choice<Preferences[Name]>[];
}

function PreferenceRow<Name extends ChosenHere>({ name, icon, choices }: PreferenceRowProps<Name>): ReactElement {
  const title = useTranslate()(`settings.preferences.${name as ChosenHere}`);
  const [value, choose] = usePreference(name);
  return (
    <SheetRow
      icon={icon}
      label={title}
      detail={(choices.find((choice) => choice.value === value) ?? choices[0])?.label}
      renderSheet={(close) => (
        <ChoiceSheet title={title} choices={choices} value={value} onChoose={choose} onClose={close} />
      )}
    />
  );
}

export function DeviceSettings(): ReactElement {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const [installed, setInstalled] = useState<NavigationApp[]>([]);
  useEffect(() => void otherApps.navigationApps().then(setInstalled), [otherApps]);

  const appearances = (['system', 'light', 'dark'] as const).map((value) => ({
    value,
    label: t(`settings.appearances.${value}`),
  }));
  const apps: Choice<NavigationApp | null>[] = [
    { value: null, label: t('settings.askEachTime'), icon: 'gesture-tap' },
    ...installed.map((value) => ({ value, ...navigationApps[value] })),
  ];

  return (
    <SettingsGroup title={t('settings.groups.device')}>
      <PermissionRow feature="notifier" icon="bell-outline" />
      <PermissionRow feature="location" icon="map-marker-outline" />
      <PreferenceRow name="navigationApp" icon="navigation-variant-outline" choices={apps} />
      <PreferenceRow name="language" icon="translate" choices={languageChoices} />
      <PreferenceRow name="appearance" icon="theme-light-dark" choices={appearances} />
    </SettingsGroup>
  );
}
