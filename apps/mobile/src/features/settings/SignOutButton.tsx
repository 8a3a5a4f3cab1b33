import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useAccount, useDevice } from '../../data';
import { Button, ConfirmSheet, useWords } from '../../ui';

export function SignOutButton(): ReactNode {
  const { t } = useWords();
  const { session } = useDevice();
  const { outbox } = useAccount().fieldwork;
  const [warning, setWarning] = useState(false);

  return (
    <>
      <Button
        kind="secondary"
        icon={LogOut}
        label={t('settings.signOut')}
        onPress={() => (outbox.waiting().length > 0 ? setWarning(true) : session.signOut())}
      />
      {warning && (
        <ConfirmSheet
          title={t('settings.unsent.title')}
          text={t('settings.unsent.text')}
          action={t('settings.signOut')}
          onConfirm={() => session.signOut()}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
