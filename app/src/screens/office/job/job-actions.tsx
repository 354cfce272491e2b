import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { isOpen } from '@berlina/domain/jobs/status';

import { Button } from '@/components/common/button';
import type { IconName } from '@/components/common/icon';
import { IconCircle } from '@/components/common/icon-circle';
import { Row } from '@/components/common/layout';
import { showToast } from '@/components/common/overlays';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { height, space } from '@/constants/layout';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import { CancellationSheet } from './cancellation';
import { ConfirmationSheet } from './confirmation-sheet';
import { RepeatSheet } from './repeat-sheet';

const sheets = { confirm: ConfirmationSheet, repeat: RepeatSheet, cancel: CancellationSheet };
type SheetName = keyof typeof sheets;
type ActionName = SheetName | 'duplicate' | 'returnTrip';

const actions: { name: ActionName; icon: IconName; whileOpen?: boolean }[] = [
  { name: 'confirm', icon: 'email-check-outline', whileOpen: true },
  { name: 'duplicate', icon: 'content-copy' },
  { name: 'returnTrip', icon: 'arrow-u-left-top' },
  { name: 'repeat', icon: 'repeat' },
  { name: 'cancel', icon: 'close-circle-outline', whileOpen: true },
];

export function JobActions({ job, hasUnsavedChanges }: { job: OfficeJob; hasUnsavedChanges: boolean }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const isWide = useWide();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const ActionSheet = openSheet && sheets[openSheet];

  function run(name: ActionName): void {
    // Each works on the stored job, which is not what the form shows then.
    if (hasUnsavedChanges) showToast({ message: t('jobActions.saveFirst'), isFailure: true });
    else if (name === 'duplicate' || name === 'returnTrip') navigation.navigate('CopyJob', { jobId: job.id, as: name });
    else setOpenSheet(name);
  }

  function renderAction({ name, icon }: (typeof actions)[number]): ReactElement {
    const label = t(`jobActions.${name}.title`);
    if (isWide) {
      return (
        <Button
          key={name}
          look={name === 'cancel' ? 'danger' : 'surface'}
          icon={icon}
          label={label}
          onPress={() => run(name)}
        />
      );
    }
    return (
      <Touchable key={name} aria-label={label} onPress={() => run(name)} style={styles.tile}>
        <IconCircle icon={icon} tone={name === 'cancel' ? 'danger' : 'gold'} />
        <Text variant="caption">{t(`jobActions.${name}.short`)}</Text>
      </Touchable>
    );
  }

  return (
    <Row gap={isWide ? 'sm' : 'xs'} wrap>
      {actions.filter(({ whileOpen }) => !whileOpen || isOpen(job.status)).map(renderAction)}
      {ActionSheet && <ActionSheet job={job} onClose={() => setOpenSheet(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: height.touch, alignItems: 'center', gap: space.xs },
});
