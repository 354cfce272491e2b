import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/button';
import { ListRow } from '@/components/common/list-row';
import { Screen } from '@/components/common/screen';
import { usePreference } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { AccountSettings } from './account-settings';
import { DeviceSettings } from './device-settings';
import { ProfileCard } from './profile-card';
import { SettingsGroup } from './settings-group';

const companyLinks = [
  { screen: 'Team', icon: 'account-group-outline', isOwners: false },
  { screen: 'Company', icon: 'domain', isOwners: true },
  { screen: 'BillingSettings', icon: 'file-document-outline', isOwners: true },
  { screen: 'RequestSources', icon: 'inbox-arrow-down-outline', isOwners: true },
  { screen: 'MonthlyReport', icon: 'chart-box-outline', isOwners: false },
] as const;

/** Owners and office members can drive too. */
function SwitchView({ to }: { to: 'DriverTabs' | 'OfficeTabs' }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const [, setDriving] = usePreference('driving');
  const switchView = (): void => {
    navigation.reset({ routes: [{ name: to }] });
    setDriving(to === 'DriverTabs');
  };
  return <Button look="gold" icon="swap-horizontal" label={t(`settings.switchTo.${to}`)} onPress={switchView} />;
}

export function OfficeSettingsScreen(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { member } = useSignedIn();
  const links = companyLinks.filter(({ isOwners }) => member.role === 'owner' || !isOwners);

  return (
    <Screen title={t('tabs.Settings')}>
      <ProfileCard>
        <SwitchView to="DriverTabs" />
      </ProfileCard>
      <SettingsGroup title={t('settings.groups.company')}>
        {links.map(({ screen, icon }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`settings.links.${screen}.title`)}
            detail={t(`settings.links.${screen}.detail`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </SettingsGroup>
      <DeviceSettings />
      <AccountSettings />
    </Screen>
  );
}

export function DriverSettingsScreen(): ReactElement {
  const t = useTranslate();
  const { member, company } = useSignedIn();
  return (
    <Screen title={t('tabs.Settings')} overline={company.name}>
      <ProfileCard>{member.role !== 'driver' && <SwitchView to="OfficeTabs" />}</ProfileCard>
      <DeviceSettings />
      <AccountSettings />
    </Screen>
  );
}
