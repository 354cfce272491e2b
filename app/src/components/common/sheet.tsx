import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/constants/layout';
import { useTranslate } from '@/hooks/use-translate';

import { Button } from './button';
import { Row, Stack } from './layout';
import { OverlayHost } from './overlay-host';
import { hideFailure } from './overlays';
import { Panel } from './panel';
import { SectionTitle } from './section-title';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** A row of buttons under the content. */
  footer?: ReactNode;
  /** Full height, for content that scrolls by itself. */
  fixed?: boolean;
}

/** Open for as long as it is mounted. iOS shows a second sheet only if it is rendered inside the first. */
export function Sheet({ title, onClose, footer, fixed, children }: Props): ReactElement {
  const t = useTranslate();
  // A failure from before would seem to be this sheet's.
  useEffect(() => hideFailure(), []);
  return (
    <Panel label={title} onClose={onClose} tall={fixed} above={<OverlayHost />}>
      <SectionTitle title={title}>
        <Button round look="quiet" icon="close" label={t('common.close')} onPress={() => void onClose()} />
      </SectionTitle>
      {fixed ? (
        <Stack grow>{children}</Stack>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer ? <Row gap="sm">{footer}</Row> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingBottom: space.xs } });
