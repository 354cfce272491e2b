import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/common/empty-state';
import { useTranslate } from '@/hooks/use-translate';

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={t('common.crashed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export class CrashGuard extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? <Crashed onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
