import type { ReactElement } from 'react';

import { createInviteLink, resendInvite, revokeInvite } from '@berlina/domain/accounts/invites';
import { enableMember, rolesManagedBy, type TeamMember } from '@berlina/domain/accounts/team';

import { useWrite } from '@/api/hooks';
import { Ruled, Stack } from '@/components/common/layout';
import { askFirst, showToast } from '@/components/common/overlays';
import { useDevice } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { ActionRow } from '../action-row';
import { SheetRow } from '../sheet-row';
import { DisableSheet } from './disable-sheet';
import { EditMemberSheet } from './member-forms';
import { MemberSummary } from './member-summary';

function InviteActions({ member: { id, name, email, role } }: { member: TeamMember }): ReactElement {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const { company } = useSignedIn();
  const { mutateAsync: createLink } = useWrite(createInviteLink);
  const { mutateAsync: resend } = useWrite(resendInvite);
  const { mutateAsync: revoke } = useWrite(revokeInvite);
  const target = { params: { id } };

  const shareLink = async (): Promise<void> => {
    const { url } = await createLink(target);
    const outcome = await otherApps.shareText(t('team.invite.shareText', { company: company.name, url }));
    if (outcome === 'copied') showToast({ message: t('team.invite.linkCopied') });
  };
  const sendAgain = async (): Promise<void> => {
    await resend(target);
    showToast({ message: t('team.invite.sent', { email }) });
  };
  const askAndRevoke = async (): Promise<void> => {
    const agreed = await askFirst({
      title: t('team.revoke.question', { name }),
      message: t('team.revoke.message'),
      confirmLabel: t('team.revoke.action'),
      destructive: true,
    });
    if (agreed) await revoke(target);
  };

  return (
    <Ruled>
      {role === 'driver' && (
        <ActionRow writes icon="share-variant-outline" label={t('team.invite.share')} onPress={shareLink} />
      )}
      <ActionRow writes icon="email-sync-outline" label={t('team.invite.resend')} onPress={sendAgain} />
      <ActionRow
        writes
        icon="close-circle-outline"
        tone="danger"
        label={t('team.revoke.action')}
        onPress={askAndRevoke}
      />
    </Ruled>
  );
}

/** A member, with all that the viewer may do about them. */
export function MemberActions({ member }: { member: TeamMember }): ReactElement {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const viewer = useSignedIn().member;
  const { mutateAsync: enable } = useWrite(enableMember);
  const { id, name, email, phone, role, status } = member;
  const isManaged = rolesManagedBy(viewer.role).includes(role);

  const restoreAccess = async (): Promise<void> => {
    await enable({ params: { id } });
    showToast({ message: t('team.enabled', { name }) });
  };

  return (
    <Ruled>
      <Stack>
        <MemberSummary member={member} />
      </Stack>
      {phone ? (
        <ActionRow
          icon="phone-outline"
          label={t('common.call', { name })}
          onPress={() => otherApps.open(`tel:${phone}`)}
        />
      ) : null}
      <ActionRow
        icon="email-outline"
        label={t('team.write')}
        detail={email}
        onPress={() => otherApps.open(`mailto:${email}`)}
      />
      {isManaged && (
        <SheetRow
          writes
          icon="pencil-outline"
          label={t(viewer.role === 'owner' && status !== 'invited' ? 'team.editWithRole' : 'team.edit')}
          renderSheet={(close) => <EditMemberSheet member={member} onClose={close} />}
        />
      )}
      {isManaged && status === 'invited' && <InviteActions member={member} />}
      {isManaged && status === 'active' && id !== viewer.id && (
        <SheetRow
          writes
          icon="account-off-outline"
          tone="danger"
          label={t('team.disable.action')}
          renderSheet={(close) => <DisableSheet member={member} onClose={close} />}
        />
      )}
      {isManaged && status === 'disabled' && (
        <ActionRow
          writes
          icon="account-check-outline"
          tone="success"
          label={t('team.enable')}
          onPress={restoreAccess}
        />
      )}
    </Ruled>
  );
}
