import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lightPalette } from '@berlina/domain/core/palette';
import type { SharedJob } from '@berlina/domain/jobs/schemas';

import { useOfficeJob } from '@/api/jobs';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Fact, Facts } from '@/components/common/facts';
import { Ruled } from '@/components/common/layout';
import { PendingScreen } from '@/components/common/pending-screen';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/common/text';
import { RouteRail } from '@/components/jobs/route-rail';
import { useMyJob } from '@/hooks/use-my-jobs';
import { PaletteContext } from '@/hooks/use-palette';
import { useDevice, usePreference } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import { JobUnavailable } from '../driver/job-parts/job-unavailable';
import { LastUpdate } from '../driver/job-parts/last-update';
import { sheetContent, type SheetFact } from './job-sheet-content';
import { jobSheetPage } from './job-sheet-page';

function SheetFacts({ facts }: { facts: SheetFact[] }): ReactElement {
  return (
    <Facts>
      {facts.map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
    </Facts>
  );
}

function JobSheet({ job, children }: PropsWithChildren<{ job: SharedJob }>): ReactElement {
  const t = useTranslate();
  const { documents } = useDevice();
  const [language] = usePreference('language');
  const { company, formats } = useSignedIn();
  const sheet = sheetContent(job, company, t, formats);
  const share = (): Promise<void> => documents.shareAsPdf(sheet.title, jobSheetPage(sheet, language));

  return (
    <Screen
      title={t('jobSheet.title')}
      banner={null}
      footer={<Button tall grow look="gold" label={t('jobSheet.share')} onPress={share} />}
    >
      {/* It is shown to other people as a document, so it stays white in the dark theme. */}
      <PaletteContext value={lightPalette}>
        <Card style={styles.paper}>
          <View style={styles.letterhead}>
            <Text variant="heading">{sheet.companyName}</Text>
            <Text variant="small" colour="secondary">
              {sheet.companyLines.join('\n')}
            </Text>
          </View>
          <Ruled>
            <SheetFacts facts={sheet.booking} />
            <RouteRail route={job} />
            <SheetFacts facts={sheet.people} />
            <SheetFacts facts={sheet.actuals} />
          </Ruled>
        </Card>
      </PaletteContext>
      {children}
    </Screen>
  );
}

function OfficeJobSheet({ jobId }: { jobId: string }): ReactElement {
  const t = useTranslate();
  const job = useOfficeJob(jobId);
  if (job.data) return <JobSheet job={job.data} />;
  return <PendingScreen title={t('jobSheet.title')} query={job} />;
}

export function JobSheetScreen({ route: { params } }: ScreenProps<'JobSheet'>): ReactElement {
  const isDriver = useSignedIn().member.role === 'driver';
  const job = useMyJob(params.jobId);
  if (!job) return isDriver ? <JobUnavailable jobId={params.jobId} /> : <OfficeJobSheet jobId={params.jobId} />;
  return (
    <JobSheet job={job}>
      <LastUpdate />
    </JobSheet>
  );
}

const styles = StyleSheet.create({
  paper: { padding: 19 },
  letterhead: { paddingBottom: 14, borderBottomWidth: 2, borderColor: lightPalette.goldFill },
});
