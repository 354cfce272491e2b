import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { height, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  route: { pickupAddress: string | null; stops?: string[]; dropoffAddress: string | null };
  /** What to show, in amber, for an end that isn't known yet. */
  gaps?: { pickup: string; dropoff: string };
  /** Makes each address tappable. The pickup is 0, then come the stops and the drop-off. */
  onPressPlace?: (index: number) => void;
}

export function RouteRail({ route, gaps, onPressPlace }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const addresses = [route.pickupAddress, ...(route.stops ?? []), route.dropoffAddress];

  return (
    <View>
      {addresses.map((address, index) => {
        const isLast = index === addresses.length - 1;
        const onPress = address && onPressPlace ? () => onPressPlace(index) : undefined;
        const gap = isLast ? gaps?.dropoff : gaps?.pickup;
        const Place = onPress ? Touchable : View;
        return (
          <Place
            key={index}
            onPress={onPress}
            style={[styles.place, onPress && styles.tappable, onPress && isLast && styles.lastTappable]}
          >
            <View style={styles.rail}>
              <Icon
                name={index === 0 ? 'record-circle-outline' : isLast ? 'map-marker' : 'circle-medium'}
                colour={isLast ? 'ink' : 'gold'}
              />
              {!isLast && <View style={[styles.line, { backgroundColor: palette.divider }]} />}
            </View>
            <Text
              variant="strong"
              colour={address ? 'ink' : gap ? 'warning' : 'secondary'}
              grow
              style={!isLast && styles.spaced}
            >
              {address ?? gap ?? t('job.asDirected')}
            </Text>
          </Place>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', gap: 10 },
  tappable: { minHeight: height.touch },
  lastTappable: { paddingBottom: space.md, marginBottom: -space.md },
  rail: { alignItems: 'center', paddingTop: 1 },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1 },
  spaced: { paddingBottom: space.md },
});
