import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  AccountContext,
  createQueryClient,
  DeviceContext,
  startDevice,
  useDevice,
  type Device,
} from '../data';
import { NotificationBanner } from '../features/activity';
import { useColors, useNavigationTheme } from '../ui';
import { linksOver } from './routes';
import { Screens } from './Screens';

export function App(): ReactNode {
  const { canvas } = useColors();
  const [started, setStarted] = useState<Device | Error | null>(null);
  useEffect(
    () => void startDevice().then(setStarted, (error: unknown) => setStarted(error as Error)),
    [],
  );
  // Without its storage the app can keep no promise, so it stops rather than run on nothing.
  if (started instanceof Error) throw started;

  return (
    <SafeAreaProvider style={{ backgroundColor: canvas }}>
      {started && (
        <DeviceContext value={started}>
          <I18nextProvider i18n={started.translator}>
            <Navigation />
          </I18nextProvider>
        </DeviceContext>
      )}
    </SafeAreaProvider>
  );
}

const Navigation = observer(function Navigation(): ReactNode {
  const { account } = useDevice().session;
  const [signedOutQueries] = useState(createQueryClient);
  const user = account?.user;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account?.queryClient ?? signedOutQueries}>
        <NavigationContainer
          theme={useNavigationTheme()}
          linking={linksOver(user ? 'Home' : 'Welcome')}
        >
          <Screens user={user} />
          {user?.role && <NotificationBanner key={user.id} />}
        </NavigationContainer>
      </QueryClientProvider>
    </AccountContext>
  );
});
