import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PING_INTERVAL_MS } from '@berlina/domain/driving/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { useLastPosition } from '@/api/planning';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Detail } from '@/components/common/facts';
import { Row, Stack } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { pinsOf } from '@/components/jobs/map-pins';
import { radius, space } from '@/constants/layout';
import { useNow, useTimeWords } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { useDevice } from '@/hooks/use-services';
import { useFormats, useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

const STAGES = ['startedAt', 'arrivedAt', 'boardedAt'] as const;
const OLD_AFTER_MS = 5 * PING_INTERVAL_MS;

/** How far a started job has got, for its row. */
export function StageDetail({ job }: { job: OfficeJob }): ReactElement | null {
  const t = useTranslate();
  const formats = useFormats();
  const stage = STAGES.findLast((each) => job[each]) ?? 'startedAt';
  const since = job[stage];
  if (job.status !== 'started' || !since) return null;

  const text = t('onTheRoad.since', { stage: t(`onTheRoad.stage.${stage}`), time: formats.time(since) });
  return <Detail icon="map-marker-path" colour="success" text={text} />;
}

function LastPosition({ job }: { job: OfficeJob }): ReactElement | null {
  const t = useTranslate();
  const now = useNow();
  const { ago } = useTimeWords();
  const { RouteMap, otherApps } = useDevice();
  const { data } = useLastPosition(job.id);
  if (!data) return null;
  if (!data.position) return <Detail icon="map-marker-question-outline" text={t('onTheRoad.none')} />;

  const { lat, lng, at } = data.position;
  const isOld = now - Date.parse(at) > OLD_AFTER_MS;
  const openMap = (): Promise<void> => otherApps.open(`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`);

  return (
    <>
      <ListRow
        icon="crosshairs-gps"
        tone={isOld ? 'warning' : 'success'}
        title={t('onTheRoad.position')}
        detail={ago(at)}
      >
        <Button round look="tinted" icon="map-outline" label={t('onTheRoad.openMap')} onPress={openMap} />
      </ListRow>
      {isOld && <Detail icon="signal-off" colour="warning" text={t('onTheRoad.old')} />}
      {RouteMap && <RouteMap pins={[...pinsOf(job), { kind: 'vehicle', label: job.vehiclePlate ?? '', lat, lng }]} />}
    </>
  );
}

/** A started job's stages and last position. Nothing, for any other job. */
export function JobProgress({ job }: { job: OfficeJob }): ReactElement | null {
  const t = useTranslate();
  const palette = usePalette();
  const { formats, company } = useSignedIn();
  if (job.status !== 'started') return null;
  const reached = STAGES.findLastIndex((stage) => job[stage]);

  return (
    <Card>
      <SectionTitle title={t('onTheRoad.title')} />
      <Row gap="xs" top>
        {STAGES.map((stage, index) => {
          const at = job[stage];
          return (
            <Stack key={stage} gap="none" grow>
              <View style={[styles.bar, { backgroundColor: index <= reached ? palette.success : palette.divider }]} />
              <Text variant="small" colour={index === reached ? 'success' : 'secondary'}>
                {t(`onTheRoad.stage.${stage}`)}
              </Text>
              {at !== null && (
                <Text variant="strong" figures>
                  {formats.time(at)}
                </Text>
              )}
            </Stack>
          );
        })}
      </Row>
      {company.trackingEnabled ? (
        <LastPosition job={job} />
      ) : (
        <Detail icon="map-marker-off-outline" text={t('onTheRoad.trackingOff')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, marginBottom: space.sm, borderRadius: radius.pill } });
