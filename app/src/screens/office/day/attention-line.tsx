import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { concern } from '@berlina/domain/planning/overview';

import { useAttention } from '@/api/planning';
import { Banner } from '@/components/common/banner';
import { useTranslate } from '@/hooks/use-translate';

/** What needs a person in the next 24 hours, whatever date Day shows. */
export function AttentionLine(): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const { data } = useAttention();
  if (!data) return null;

  const aboutJobs = concern.options
    .filter((name) => data.jobs[name] > 0)
    .map((name) => t(`attention.${name}`, { count: data.jobs[name] }));
  const aboutRequests = data.requests > 0 ? [t('attention.requests', { count: data.requests })] : [];
  const parts = [...aboutJobs, ...aboutRequests];
  if (parts.length === 0) return null;

  return (
    <Banner
      tone="warning"
      title={t('attention.lead')}
      message={parts.map((part) => part.replaceAll(' ', '\u00A0')).join(', ')}
      onPress={() =>
        aboutJobs.length > 0
          ? navigation.navigate('Attention')
          : navigation.navigate('OfficeTabs', { screen: 'Requests' })
      }
    />
  );
}
