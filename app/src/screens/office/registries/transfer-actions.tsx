import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { RegistryName, RegistrySearch } from '@berlina/domain/registries/schemas';

import { useExporter } from '@/api/imports';
import { type Action, Button } from '@/components/common/button';
import { Sheet } from '@/components/common/sheet';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

/** Import and Export: two buttons on a wide screen, and a sheet behind one on a phone. */
export function TransferActions({
  registry,
  show,
}: {
  registry: RegistryName;
  show: RegistrySearch['show'];
}): ReactElement {
  const t = useTranslate();
  const isWide = useWide();
  const navigation = useNavigation();
  const exportAs = useExporter(registry);
  const [isOpen, setOpen] = useState(false);

  const actions: Action[] = [
    {
      label: t(isWide ? 'importing.import' : 'importing.importFile'),
      icon: 'tray-arrow-down',
      onPress: () => {
        setOpen(false);
        navigation.navigate('Import', { registry });
      },
    },
    {
      label: t(isWide ? 'importing.export' : 'importing.exportFile'),
      icon: 'tray-arrow-up',
      onPress: () => exportAs(t(`registryNames.${registry}`), show).then(() => setOpen(false)),
    },
  ];
  const buttons = actions.map((action) => (
    <Button key={action.icon} writes look={isWide ? 'surface' : 'outline'} {...action} />
  ));

  if (isWide) return <>{buttons}</>;
  return (
    <>
      <Button round look="surface" icon="swap-vertical" label={t('importing.menu')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t(`registryNames.${registry}`)} onClose={() => setOpen(false)}>
          {buttons}
        </Sheet>
      )}
    </>
  );
}
