import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { updateProfile } from '@berlina/domain/accounts/endpoints';
import { type Member, profileForm } from '@berlina/domain/accounts/schemas';
import { formatPhone } from '@berlina/domain/core/phone';

import { useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { HeroCard } from '@/components/common/card';
import { Detail, Details } from '@/components/common/facts';
import { Initials } from '@/components/common/icon-circle';
import { ListRow } from '@/components/common/list-row';
import { FormSheet } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useServices } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

function ProfileSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { session } = useServices();
  const { mutateAsync: update } = useWrite(updateProfile);
  const editor = useEditor({
    schema: profileForm,
    values: { name: member.name, phone: formatPhone(member.phone ?? '') },
    save: (body) => update({ body }).then(session.update),
    onSaved: onClose,
  });

  return (
    <FormSheet title={t('settings.editProfile')} editor={editor} onClose={onClose}>
      <TextField editor={editor} name="name" kind="name" autoComplete="name" label={t('team.name')} />
      <TextField editor={editor} name="phone" kind="phone" autoComplete="tel" label={t('team.phone')} />
    </FormSheet>
  );
}

export function ProfileCard({ children }: PropsWithChildren): ReactElement {
  const t = useTranslate();
  const { member, company } = useSignedIn();
  const [isEditing, setEditing] = useState(false);

  return (
    <HeroCard>
      <ListRow
        leading={<Initials name={member.name} />}
        title={member.name}
        detail={`${t(`team.roles.${member.role}`)}, ${company.name}`}
      >
        <Button
          round
          look="tinted"
          icon="pencil-outline"
          label={t('settings.editProfile')}
          onPress={() => setEditing(true)}
        />
      </ListRow>
      <Details>
        <Detail icon="email-outline" text={member.email} />
        <Detail icon="phone-outline" text={member.phone && formatPhone(member.phone)} />
      </Details>
      {children}
      {isEditing && <ProfileSheet member={member} onClose={() => setEditing(false)} />}
    </HeroCard>
  );
}
