import { ROLES, type Role } from '@vigie/domain';
import { useState, type ReactNode } from 'react';
import { useAccount, useCommand, useDevice } from '../../data';
import { Button, Choice, ErrorNotice, Rows, Screen, Stack, useWords } from '../../ui';

export function ChooseRoleScreen(): ReactNode {
  const { t } = useWords();
  const { session } = useDevice();
  const account = useAccount();
  const [role, setRole] = useState<Role>('buyer');
  const choose = useCommand(async (chosen: Role) => {
    const { user, accessToken } = await account.api.chooseRole({ role: chosen });
    account.update(user, accessToken);
  });

  const footer = (
    <>
      <ErrorNotice error={choose.error} />
      <Button label={t('auth.continue')} busy={choose.busy} onPress={() => choose.run(role)} />
      <Button kind="text" label={t('settings.signOut')} onPress={() => session.signOut()} />
    </>
  );
  return (
    <Screen
      large
      title={t('auth.welcome', { name: account.user.firstName })}
      subtitle={t('auth.whichRole')}
      footer={footer}
    >
      <Stack role="radiogroup" aria-label={t('auth.whichRole')}>
        {ROLES.map((option) => (
          <Rows key={option}>
            <Choice
              label={t(`auth.roles.${option}.title`)}
              detail={t(`auth.roles.${option}.text`)}
              checked={option === role}
              onPress={() => setRole(option)}
            />
          </Rows>
        ))}
      </Stack>
    </Screen>
  );
}
