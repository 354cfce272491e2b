import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useAbsences } from '@/api/planning';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Loaded } from '@/components/common/loaded';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { useTranslate } from '@/hooks/use-translate';

import { AbsenceRow } from './absence-row';
import { AbsenceSheet } from './absence-sheet';

/** Opens the form, and then the jobs that the new absence leaves to reassign. */
export function MarkAwayButton({ round }: { round?: boolean }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Button
        writes
        round={round}
        look={round ? 'surface' : 'tinted'}
        icon="calendar-remove-outline"
        label={t('away.add')}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <AbsenceSheet
          onSaved={({ id }) => navigation.navigate('Absence', { absenceId: id })}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

/** The drivers and vehicles that are away now or will be. */
export function AwayCard(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const nobody = (
    <Text variant="small" colour="secondary">
      {t('away.empty')}
    </Text>
  );

  return (
    <Card>
      <SectionTitle title={t('away.title')} />
      <Loaded query={useAbsences()}>
        {(absences) =>
          absences.length === 0
            ? nobody
            : absences.map((absence) => (
                <AbsenceRow
                  key={absence.id}
                  absence={absence}
                  jobCount={absence.jobCount}
                  onPress={() => navigation.navigate('Absence', { absenceId: absence.id })}
                />
              ))
        }
      </Loaded>
      <MarkAwayButton />
    </Card>
  );
}
