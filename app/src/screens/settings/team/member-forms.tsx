import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { inviteForm, inviteMember } from '@berlina/domain/accounts/invites';
import type { Member, Role } from '@berlina/domain/accounts/schemas';
import { memberForm, rolesManagedBy, updateMember } from '@berlina/domain/accounts/team';
import { formatPhone } from '@berlina/domain/core/phone';

import { useWrite } from '@/api/hooks';
import { showToast } from '@/components/common/overlays';
import { FormSheet } from '@/components/forms/form-frames';
import { SegmentedField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { type FieldProps, useField } from '@/components/forms/use-field';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

function RoleField<Typed extends FieldValues>(props: Omit<FieldProps<Typed>, 'label'>): ReactElement | null {
  const t = useTranslate();
  const roles = rolesManagedBy(useSignedIn().member.role);
  const chosen: Role = useField(props).field.value;
  if (roles.length < 2) return null;

  const options = roles.map((value) => ({ value, label: t(`team.roles.${value}`) }));
  return <SegmentedField {...props} label={t('team.role')} hint={t(`team.powers.${chosen}`)} options={options} />;
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { mutateAsync: invite } = useWrite(inviteMember);
  const editor = useEditor({
    schema: inviteForm,
    values: { name: '', email: '', phone: '', role: 'driver' },
    save: (body) => invite({ body }),
    onSaved: ({ email }) => {
      onClose();
      showToast({ message: t('team.invite.sent', { email }) });
    },
  });

  return (
    <FormSheet title={t('team.invite.open')} editor={editor} submitLabel={t('team.invite.send')} onClose={onClose}>
      <TextField editor={editor} name="name" kind="name" label={t('team.name')} />
      <TextField editor={editor} name="email" kind="email" label={t('auth.email')} />
      <TextField editor={editor} name="phone" kind="phone" label={t('team.phone')} />
      <RoleField editor={editor} name="role" />
    </FormSheet>
  );
}

export function EditMemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { mutateAsync: update } = useWrite(updateMember);
  const editor = useEditor({
    schema: memberForm,
    values: { name: member.name, phone: formatPhone(member.phone ?? ''), role: member.role },
    save: (body) => update({ params: { id: member.id }, body }),
    onSaved: onClose,
  });

  return (
    <FormSheet title={member.name} editor={editor} onClose={onClose}>
      <TextField editor={editor} name="name" kind="name" label={t('team.name')} />
      <TextField editor={editor} name="phone" kind="phone" label={t('team.phone')} />
      {member.status !== 'invited' && <RoleField editor={editor} name="role" />}
    </FormSheet>
  );
}
