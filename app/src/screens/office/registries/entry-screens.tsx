import { type NavigationProp, StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type Entry, type EntryValues, type RegistryName, titleOf } from '@berlina/domain/registries/schemas';

import { useEntry } from '@/api/registries';
import { Button } from '@/components/common/button';
import { showToast } from '@/components/common/overlays';
import { PendingScreen } from '@/components/common/pending-screen';
import { Screen } from '@/components/common/screen';
import { EntryForm } from '@/components/registries/entry-form';
import { EntryField } from '@/components/registries/entry-picker';
import { useGoBack } from '@/hooks/use-go-back';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps, StackParams } from '@/navigation/routes';

import { EntryDetail } from './entry-detail';
import { registryIn } from './registry-param';
import { useEntryActions } from './use-entry-actions';

export function EntryScreen({ route: { params } }: ScreenProps<'Entry'>): ReactElement {
  const t = useTranslate();
  const goBack = useGoBack();
  const navigation = useNavigation<NavigationProp<StackParams, 'Entry'>>();
  const registry = registryIn(params);
  const { data: entry } = useEntry(registry, params.id);
  const { edit, newJob } = useEntryActions(registry, entry);

  return (
    <Screen
      title={t(`registries.${registry}.one`)}
      actions={edit && <Button round look="surface" {...edit} />}
      footer={newJob && <Button tall grow look="gold" {...newJob} />}
    >
      <EntryDetail
        key={params.id}
        registry={registry}
        id={params.id}
        onGone={(id) => (id ? navigation.setParams({ id }) : goBack())}
      />
    </Screen>
  );
}

interface FormProps {
  registry: RegistryName;
  values: Entry | EntryValues;
  onSaved: (entry: Entry) => void;
}

function EntryFormScreen(props: FormProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <EntryForm
      {...props}
      onUseExisting={({ id }) => navigation.dispatch(StackActions.replace('Entry', { registry: props.registry, id }))}
      renderClient={(editor) => (
        <EntryField optional editor={editor} name="clientId" registry="clients" label={t('entryField.clientId')} />
      )}
    />
  );
}

export function NewEntryScreen({ route: { params } }: ScreenProps<'NewEntry'>): ReactElement {
  const t = useTranslate();
  const goBack = useGoBack();
  const navigation = useNavigation();
  const registry = registryIn(params);

  const finish = (entry: Entry): void => {
    goBack();
    showToast({
      message: t('registries.added', { name: titleOf(entry) }),
      action: { label: t('registries.open'), onPress: () => navigation.navigate('Entry', { registry, id: entry.id }) },
    });
  };
  return <EntryFormScreen registry={registry} values={{ clientId: params.clientId }} onSaved={finish} />;
}

export function EditEntryScreen({ route: { params } }: ScreenProps<'EditEntry'>): ReactElement {
  const t = useTranslate();
  const goBack = useGoBack();
  const registry = registryIn(params);
  const entry = useEntry(registry, params.id);

  if (entry.data) return <EntryFormScreen registry={registry} values={entry.data} onSaved={goBack} />;
  return <PendingScreen title={t(`registries.${registry}.edit`)} query={entry} />;
}
