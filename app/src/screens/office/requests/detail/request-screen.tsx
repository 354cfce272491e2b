import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useRequest } from '@/api/requests';
import { Loaded } from '@/components/common/loaded';
import { Screen } from '@/components/common/screen';
import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import { RequestDesk } from '../request-desk';
import { RequestDetail } from './request-detail';
import { useMarkOpened } from './use-mark-opened';

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const query = useRequest(route.params.requestId);
  const [hasUnsavedChanges, setUnsavedChanges] = useState(false);
  useLeaveGuard(hasUnsavedChanges);
  useMarkOpened(query.data);

  const frame = (content: ReactNode, buttons?: ReactNode): ReactElement => (
    <Screen title={t('requests.title')} footer={buttons}>
      {content}
    </Screen>
  );
  if (!query.data) return frame(<Loaded query={query}>{() => null}</Loaded>);

  return (
    <RequestDesk
      onOpen={(requestId) =>
        requestId !== route.params.requestId && navigation.dispatch(StackActions.push('Request', { requestId }))
      }
    >
      <RequestDetail key={query.data.id} request={query.data} frame={frame} onUnsavedChanges={setUnsavedChanges} />
    </RequestDesk>
  );
}
