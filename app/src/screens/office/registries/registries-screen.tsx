import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { type Entry, registryName, type RegistrySearch } from '@berlina/domain/registries/schemas';

import { useEntryCounts, useRememberEntry } from '@/api/registries';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { SettingsShortcut } from '@/components/common/screen-header';
import { Segmented } from '@/components/common/segmented';
import { SplitView } from '@/components/common/split-view';
import { registryIcons } from '@/components/registries/entry-row';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';
import type { OfficeTabParams, ScreenProps, StackParams } from '@/navigation/routes';

import { EntryDetail } from './entry-detail';
import { EntryList } from './entry-list';
import { registryIn } from './registry-param';
import { TransferActions } from './transfer-actions';

export function RegistriesScreen({ route }: ScreenProps<'Registries'>): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const isWide = useWide();
  const navigation = useNavigation<NavigationProp<OfficeTabParams & StackParams, 'Registries'>>();
  const registry = registryIn(route.params);
  const chosenId = isWide ? route.params?.id : undefined;
  const remember = useRememberEntry(registry);
  const counts = useEntryCounts().data?.[registry];
  const [show, setShow] = useState<RegistrySearch['show']>('current');

  const add = {
    label: t(`registries.${registry}.add`),
    writes: true,
    onPress: () => navigation.navigate('NewEntry', { registry }),
  };
  const choose = (id?: string): void => navigation.setParams({ id });
  const open = (entry: Entry): void => {
    remember(entry);
    if (isWide) choose(entry.id);
    else navigation.navigate('Entry', { registry, id: entry.id });
  };
  const tally = counts && { count: counts[show], shown: formats.number(counts[show]) };

  const list = (
    <>
      <Segmented
        label={t('tabs.Registries')}
        options={registryName.options.map((value) => ({ value, label: t(`registryNames.${value}`) }))}
        value={registry}
        onChange={(next) => {
          setShow('current');
          navigation.setParams({ registry: next, id: undefined });
        }}
      />
      <EntryList
        key={registry}
        registry={registry}
        show={show}
        onShow={counts?.archived || show === 'archived' ? setShow : undefined}
        chosenId={chosenId}
        onOpen={open}
      />
    </>
  );
  const detail = chosenId ? (
    <EntryDetail key={chosenId} registry={registry} id={chosenId} onGone={choose} beside />
  ) : (
    counts?.[show] !== 0 && <EmptyState icon={registryIcons[registry]} message={t('registries.chooseOne')} />
  );

  return (
    <Screen
      overline={
        tally ? t(show === 'archived' ? 'registries.archivedCount' : `registries.${registry}.count`, tally) : ''
      }
      title={t('tabs.Registries')}
      actions={
        <>
          <TransferActions registry={registry} show={show} />
          <SettingsShortcut />
        </>
      }
      add={add}
      fixed
      fullWidth
    >
      <SplitView list={list} detail={detail} />
    </Screen>
  );
}
