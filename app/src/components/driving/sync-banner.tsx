import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@/components/common/banner';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useOnline } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import { useUnsentCount } from '@/hooks/use-unsent';

const USUAL_SEND_MS = 3000;

/** Stays away for as long as a send usually takes, so that the screen doesn't jump after each tap. */
function StillSending({ count, onPress }: { count: number; onPress: () => void }): ReactElement | null {
  const t = useTranslate();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), USUAL_SEND_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? (
    <Banner
      icon="cloud-upload-outline"
      title={t('unsent.sending')}
      message={t('unsent.saved', { count })}
      onPress={onPress}
    />
  ) : null;
}

export function SyncBanner(): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const count = useUnsentCount();
  const refused = useDriverState('entries').filter(({ refusal }) => refusal).length;
  const openList = (): void => navigation.navigate('Unsent');

  if (refused > 0) return <Banner tone="danger" message={t('unsent.refused', { count: refused })} onPress={openList} />;
  if (isOnline) return count > 0 ? <StillSending count={count} onPress={openList} /> : null;
  return (
    <Banner
      icon="cloud-off-outline"
      title={t('common.offline.title')}
      message={count > 0 ? t('unsent.saved', { count }) : t('unsent.keepWorking')}
      onPress={count > 0 ? openList : undefined}
    />
  );
}
