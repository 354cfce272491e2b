import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { pinOf, type RouteEnd, writePin } from '@berlina/domain/jobs/places';
import { address as addressRule, MAX_STOPS } from '@berlina/domain/jobs/plan';

import { Button } from '@/components/common/button';
import { PickerBox } from '@/components/forms/picker-box';
import { usePickerField } from '@/components/forms/picker-fields';
import { space } from '@/constants/layout';
import { useTranslate } from '@/hooks/use-translate';

import { AddressSheet, type ChosenPlace } from './address-sheet';
import type { JobDraft } from './draft';
import type { JobFieldsProps } from './use-job-editor';

export function PlaceField({ editor, end }: JobFieldsProps & { end: RouteEnd }): ReactElement {
  const t = useTranslate();
  const { control, getValues } = editor.form;
  const { value: address, box } = usePickerField({ editor, name: `${end}Address`, label: t(`job.${end}`) });
  const pin = pinOf(...useWatch({ control, name: [`${end}Lat`, `${end}Lng`] }));
  const isOptional = end === 'dropoff';

  const choose = (place: ChosenPlace): void =>
    editor.fill({
      [`${end}Address`]: isOptional ? place.address || null : place.address,
      [`${end}Lat`]: place.pin?.lat ?? null,
      [`${end}Lng`]: place.pin?.lng ?? null,
      [`${end}PinChosen`]: place.isPinChosen,
    });
  const openHint = isOptional && !address ? t('editor.openDropoff') : undefined;

  return (
    <PickerBox
      {...box}
      icon={pin ? 'map-marker-check-outline' : 'map-marker-outline'}
      shown={address}
      hint={pin ? t('editor.address.pinnedAt', { pin: writePin(pin) }) : openHint}
      onClear={isOptional ? () => choose({ address: '', pin: null }) : undefined}
      renderPicker={(close) => (
        <AddressSheet
          title={box.label}
          place={{ address: address ?? '', pin }}
          clientId={getValues('clientId')}
          takesPin
          onChoose={choose}
          onClose={close}
        />
      )}
    />
  );
}

/** The stops, then its children, then the button that adds a stop. */
export function StopFields({ editor, children }: PropsWithChildren<JobFieldsProps>): ReactElement {
  const t = useTranslate();
  const [isAdding, setAdding] = useState(false);
  const { value, choose, box } = usePickerField<JobDraft, string[]>({ editor, name: 'stops', label: '' });
  const stops = value ?? [];

  const labelOf = (index: number): string => t('editor.stop', { number: index + 1 });
  const setStop = (index: number, address: string): void =>
    choose([...stops.slice(0, index), address, ...stops.slice(index + 1)].filter(Boolean));
  const renderSheet = (index: number, close: () => void): ReactElement => (
    <AddressSheet
      title={labelOf(index)}
      place={{ address: stops[index] ?? '', pin: null }}
      clientId={editor.form.getValues('clientId')}
      onChoose={({ address }) => setStop(index, address)}
      onClose={close}
    />
  );

  return (
    <>
      {stops.map((stop, index) => (
        <PickerBox
          key={index}
          label={labelOf(index)}
          shown={stop}
          error={addressRule.safeParse(stop).success ? undefined : box.error}
          onClear={() => setStop(index, '')}
          renderPicker={(close) => renderSheet(index, close)}
        />
      ))}
      {children}
      {stops.length < MAX_STOPS && (
        <Button
          look="plain"
          icon="plus"
          label={t('editor.addStop')}
          onPress={() => setAdding(true)}
          style={styles.add}
        />
      )}
      {isAdding && renderSheet(stops.length, () => setAdding(false))}
    </>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', paddingHorizontal: space.sm, marginVertical: -space.sm, marginLeft: -space.sm },
});
