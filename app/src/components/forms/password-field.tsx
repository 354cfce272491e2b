import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { useTranslate } from '@/hooks/use-translate';

import type { InputProps } from './input';
import { TextField } from './text-field';
import type { FieldProps } from './use-field';

export function PasswordField<Typed extends FieldValues>({
  isNew,
  ...field
}: FieldProps<Typed> & Partial<InputProps> & { isNew?: boolean }): ReactElement {
  const t = useTranslate();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      hint={isNew ? t('auth.passwordRule') : undefined}
      {...field}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <Button
          round
          look="quiet"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}
