import type { ReactElement } from 'react';

import type { Alert } from '@berlina/domain/alerts/schemas';
import { describeAlert } from '@berlina/domain/alerts/wording';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Chip } from '@/components/common/chip';
import { Icon } from '@/components/common/icon';
import { Rule } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Text } from '@/components/common/text';
import { RouteRail } from '@/components/jobs/route-rail';
import { statusLooks } from '@/components/jobs/status-chip';
import { useTimeWords } from '@/hooks/use-clock';
import { usePreference } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

const looks = { ...statusLooks, moved: { tone: 'warning', icon: 'clock-edit-outline' } } as const;

interface Props {
  alert: Alert;
  /** False once the job is someone else's: the alert can then only be acknowledged. */
  opensJob: boolean;
  onPress: () => void;
}

export function AlertCard({ alert, opensJob, onPress }: Props): ReactElement {
  const t = useTranslate();
  const [language] = usePreference('language');
  const { title, when, changes } = describeAlert(alert, language, useFormats());
  const { ago } = useTimeWords();
  const isNew = !alert.readAt;

  return (
    <Card outline={isNew ? 'goldFill' : undefined} onPress={opensJob ? onPress : undefined}>
      <ListRow {...looks[alert.kind]} title={title} detail={`${alert.jobReference} · ${ago(alert.sentAt)}`}>
        {isNew ? (
          <Chip tone="gold" icon="bell-ring-outline" label={t('alerts.new')} />
        ) : (
          opensJob && <Icon name="chevron-right" colour="secondary" />
        )}
      </ListRow>
      <Rule />
      <Text variant="heading" figures>
        {when}
      </Text>
      <RouteRail route={alert.trip} />
      {changes.map((change) => (
        <Text key={change} variant="small" colour="warning">
          {change}
        </Text>
      ))}
      {isNew && !opensJob && <Button look="tinted" icon="check" label={t('alerts.gotIt')} onPress={onPress} />}
    </Card>
  );
}
