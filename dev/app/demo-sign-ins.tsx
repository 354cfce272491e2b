import type { ReactElement } from 'react';

import type { Credentials } from '@berlina/domain/accounts/schemas';

import { Button } from '@/components/common/button';
import { Row } from '@/components/common/layout';

import { DEMO_PASSWORD, demoLogins } from '../logins';

export function DemoSignIns({ signIn }: { signIn: (credentials: Credentials) => void }): ReactElement {
  return (
    <Row gap="sm" wrap>
      {Object.values(demoLogins).map((email) => (
        <Button
          key={email}
          grow
          look="surface"
          label={email}
          onPress={() => signIn({ email, password: DEMO_PASSWORD })}
        />
      ))}
    </Row>
  );
}
