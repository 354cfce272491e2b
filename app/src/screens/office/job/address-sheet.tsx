import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useDebounce } from 'use-debounce';

import { holdsLink, isSameAddress, pinOf, type Place, readPlace, writePin } from '@berlina/domain/jobs/places';

import { useKnownAddresses } from '@/api/jobs';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Stack } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Sheet } from '@/components/common/sheet';
import { Input } from '@/components/forms/input';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/use-debounced-search';
import { useTranslate } from '@/hooks/use-translate';

const LONGEST_LINK = 2000;
const LONGEST_SEARCH = 100;

/** Unless the pin was chosen, set or removed, the server gives the address the one that it remembers. */
export type ChosenPlace = Place & { isPinChosen?: boolean };

interface Props {
  title: string;
  place: Place;
  /** Whose addresses come first. */
  clientId: string;
  takesPin?: boolean;
  onChoose: (place: ChosenPlace) => void;
  onClose: () => void;
}

/** Takes a typed address or an earlier one. However it is closed, what was typed is kept. */
export function AddressSheet({ title, place, clientId, takesPin, onChoose, onClose }: Props): ReactElement {
  const t = useTranslate();
  const [typed, setTyped] = useState(place.address);
  // The address whose pin was last set or removed. Typing away from it drops the pin, and typing back restores it.
  const [decided, setDecided] = useState(place.pin && place);
  const isPinChosen = decided !== null && isSameAddress(typed, decided.address);
  const pin = isPinChosen ? decided.pin : null;
  const [q] = useDebounce(typed === place.address ? '' : typed.slice(0, LONGEST_SEARCH), SEARCH_DEBOUNCE_MS);
  const known = useKnownAddresses({ q, clientId });

  function type(text: string): void {
    const read = readPlace(text);
    if (!takesPin || !read.pin) return setTyped(text);
    // Coordinates that are being typed key by key may be unfinished, so they stay in the text.
    const address = Math.abs(text.length - typed.length) === 1 ? text : read.address;
    setTyped(address);
    setDecided({ address, pin: read.pin });
  }

  function finish(chosen: ChosenPlace = { address: typed.trim(), pin, isPinChosen }): void {
    onClose();
    if (JSON.stringify([chosen.address, chosen.pin]) !== JSON.stringify([place.address, place.pin])) onChoose(chosen);
  }

  return (
    <Sheet
      fixed
      title={title}
      onClose={() => finish()}
      footer={<Button tall grow look="gold" label={t('common.done')} onPress={() => finish()} />}
    >
      <Input
        label={t('editor.address.label')}
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        maxLength={LONGEST_LINK}
        value={typed}
        onChangeText={type}
        onSubmitEditing={() => finish()}
        hint={
          takesPin && !pin ? t(holdsLink(typed) ? 'editor.address.bareLink' : 'editor.address.howToPin') : undefined
        }
        accessory={
          typed !== '' && (
            <Button
              round
              look="quiet"
              icon="close-circle"
              label={t('editor.address.clear')}
              onPress={() => setTyped('')}
            />
          )
        }
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack>
          {pin && (
            <Banner
              tone="success"
              icon="map-marker-check-outline"
              message={t('editor.address.pinnedAt', { pin: writePin(pin) })}
            >
              <Button
                round
                look="success"
                icon="close"
                label={t('editor.address.unpin')}
                onPress={() => setDecided({ address: typed, pin: null })}
              />
            </Banner>
          )}
          {known.map(({ address, lat, lng, usedByClient }) => (
            <ListRow
              key={address}
              icon={lat === null ? 'history' : 'map-marker-check-outline'}
              tone={usedByClient ? 'gold' : 'neutral'}
              title={address}
              detail={usedByClient ? t('editor.address.usedByClient') : null}
              onPress={() =>
                isPinChosen && isSameAddress(address, typed)
                  ? finish({ address, pin, isPinChosen })
                  : finish({ address, pin: pinOf(lat, lng), isPinChosen: lat !== null })
              }
            />
          ))}
        </Stack>
      </ScrollView>
    </Sheet>
  );
}
