import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { requestKind } from '@berlina/domain/requests/reading';
import { trayOf } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { ChoiceSheet } from '@/components/common/choice-sheet';
import { Row, Stack } from '@/components/common/layout';
import { PickerBox } from '@/components/forms/picker-box';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { AnswerButtons, hasNextStep } from '../card/answer-buttons';
import { Flags } from '../card/flags';
import { MeantJob } from '../card/meant-job';
import { Outcome } from '../card/outcome';
import { Payer } from '../card/payer';
import { Sender } from '../card/sender';
import { useDesk } from '../request-desk';
import { OriginalMessage } from './original-message';
import { RequestFields } from './request-fields';
import { useCorrections } from './use-corrections';

function KindPicker({ request }: { request: BookingRequest }): ReactElement {
  const t = useTranslate();
  const desk = useDesk();
  const choices = requestKind.options.map((value) => ({ value, label: t(`requests.kinds.${value}`) }));
  return (
    <PickerBox
      label={t('requests.kind')}
      shown={t(`requests.kinds.${request.kind}`)}
      renderPicker={(close) => (
        <ChoiceSheet
          title={t('requests.kind')}
          choices={choices}
          value={request.kind}
          onChoose={(kind) => desk.correct(request, { kind })}
          onClose={close}
        />
      )}
    />
  );
}

function Heading({ request }: { request: BookingRequest }): ReactElement {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const { name, phone } = request.parsed;
  return (
    <Row gap="sm">
      <Stack grow>
        <Sender request={request} />
      </Stack>
      {phone ? (
        <Button
          round
          look="tinted"
          icon="phone-outline"
          label={t('common.call', { name: name ?? phone })}
          onPress={() => otherApps.open(`tel:${phone}`)}
        />
      ) : null}
    </Row>
  );
}

interface Props {
  request: BookingRequest;
  onUnsavedChanges: (hasAny: boolean) => void;
  /** A screen of its own pins the buttons to its foot. Without a frame they stand in the first card. */
  frame?: (content: ReactNode, buttons: ReactNode) => ReactElement;
}

export function RequestDetail({ request, onUnsavedChanges, frame }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { editor, draft, saveAndConfirm } = useCorrections(request);
  const isPending = trayOf(request) === 'pending';
  const isBooking = request.kind === 'booking';
  const hasUnsavedChanges = isPending && editor.hasUnsavedChanges;

  useEffect(() => {
    onUnsavedChanges(hasUnsavedChanges);
    return () => onUnsavedChanges(false);
  }, [hasUnsavedChanges, onUnsavedChanges]);

  async function sendQuote(): Promise<void> {
    if (hasUnsavedChanges) await editor.submit();
    navigation.navigate('NewQuote', { requestId: request.id });
  }

  const buttons = hasNextStep(request) && (
    <AnswerButtons
      tall={Boolean(frame)}
      request={draft}
      onConfirm={saveAndConfirm}
      onSave={hasUnsavedChanges ? editor.submit : undefined}
    />
  );
  const content = (
    <>
      <Card>
        <Heading request={request} />
        {request.status !== 'pending' && <Outcome request={request} />}
        {isPending && <Flags request={draft} />}
        {isPending && (isBooking ? <Payer request={draft} /> : <MeantJob request={draft} />)}
        {!frame && buttons && <Row gap="sm">{buttons}</Row>}
      </Card>
      <Row top wrap>
        <Stack style={styles.column}>
          <OriginalMessage request={request} />
        </Stack>
        {isPending && (
          <Stack style={styles.column}>
            <RequestFields editor={editor} draft={draft} />
            <Card>
              <KindPicker request={request} />
              {isBooking && (
                <Button writes icon="file-document-edit-outline" label={t('requests.quote')} onPress={sendQuote} />
              )}
            </Card>
          </Stack>
        )}
      </Row>
    </>
  );
  return frame ? frame(content, buttons) : content;
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } });
