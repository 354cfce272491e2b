import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { trayOf } from '@berlina/domain/requests/rules';
import { type BookingRequest, type Tray, tray } from '@berlina/domain/requests/schemas';

import { useRequestSummary } from '@/api/requests';
import { Button } from '@/components/common/button';
import { CountBadge } from '@/components/common/chip';
import { Screen } from '@/components/common/screen';
import { SettingsShortcut } from '@/components/common/screen-header';
import { Segmented } from '@/components/common/segmented';
import { useGuardedExit } from '@/components/forms/use-leave-guard';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';
import type { ScreenProps } from '@/navigation/routes';

import { RequestTray } from './request-tray';
import { AddRequestSheet } from './sheets/add-request-sheet';

export function RequestsBadge(): ReactElement {
  return <CountBadge count={useRequestSummary()?.waiting ?? 0} />;
}

export function RequestsScreen({ route }: ScreenProps<'Requests'>): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const isWide = useWide();
  const { waiting, unopenedOthers } = useRequestSummary() ?? {};
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isAdding, setAdding] = useState(false);
  const [hasUnsavedChanges, setUnsavedChanges] = useState(false);
  const leaveRequest = useGuardedExit(hasUnsavedChanges);
  const shownTray = tray.catch('pending').parse(route.params?.show);

  function show(next: Tray, requestId: string | null): void {
    leaveRequest(() => {
      if (next !== shownTray) navigation.navigate('OfficeTabs', { screen: 'Requests', params: { show: next } });
      if (isWide) setChosenId(requestId);
      else if (requestId) navigation.navigate('Request', { requestId });
    });
  }

  function showAdded(request: BookingRequest): void {
    setAdding(false);
    show(trayOf(request), request.id);
  }

  const options = tray.options.map((value) => ({
    value,
    label: [t(`requests.trays.${value}`), value === 'other' && unopenedOthers].filter(Boolean).join(' '),
  }));
  const overline = waiting ? t('requests.waiting', { count: waiting }) : t('requests.allAnswered');
  const actions = (
    <>
      <Button
        writes
        round={!isWide}
        look="surface"
        icon="plus"
        label={t('requests.paste.title')}
        onPress={() => setAdding(true)}
      />
      <SettingsShortcut />
    </>
  );

  return (
    <Screen
      fixed
      fullWidth
      title={t('tabs.Requests')}
      overline={waiting === undefined ? '' : overline}
      actions={actions}
    >
      <RequestTray
        key={shownTray}
        tray={shownTray}
        tabs={
          <Segmented
            label={t('tabs.Requests')}
            options={options}
            value={shownTray}
            onChange={(next) => show(next, null)}
          />
        }
        chosenId={chosenId}
        onOpen={(requestId) => requestId !== (isWide && chosenId) && show(shownTray, requestId)}
        onUnsavedChanges={setUnsavedChanges}
      />
      {isAdding && <AddRequestSheet onAdded={showAdded} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
