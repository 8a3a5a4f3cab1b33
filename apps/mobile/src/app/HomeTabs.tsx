import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CarFront from 'lucide-react-native/icons/car-front';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useAccount } from '../data';
import { ActivityScreen, useInbox } from '../features/activity';
import { AgendaScreen } from '../features/agenda';
import { BuyerHomeScreen } from '../features/booking';
import { EarningsScreen } from '../features/earnings';
import { JobsScreen } from '../features/jobs';
import { SettingsScreen } from '../features/settings';
import { useTabBar, useWords, type Icon } from '../ui';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

function tab(tabBarLabel: string, Glyph: Icon): BottomTabNavigationOptions {
  return {
    tabBarLabel,
    tabBarAccessibilityLabel: tabBarLabel,
    tabBarIcon: ({ color }) => <Glyph size={24} color={color} />,
  };
}

export function HomeTabs(): ReactNode {
  const { t } = useWords();
  const { unread } = useInbox();
  const isBuyer = useAccount().user.role === 'buyer';
  const badge = unread > 0 && {
    tabBarBadge: unread,
    tabBarAccessibilityLabel: t('shell.unread', { unread }),
  };
  return (
    <Tabs.Navigator screenOptions={useTabBar()}>
      <Tabs.Screen
        name="Main"
        component={isBuyer ? BuyerHomeScreen : JobsScreen}
        options={isBuyer ? tab(t('shell.inspections'), CarFront) : tab(t('shell.jobs'), Wrench)}
      />
      {!isBuyer && (
        <Tabs.Screen
          name="Agenda"
          component={AgendaScreen}
          options={tab(t('shell.agenda'), Calendar)}
        />
      )}
      {!isBuyer && (
        <Tabs.Screen
          name="Earnings"
          component={EarningsScreen}
          options={tab(t('shell.earnings'), Wallet)}
        />
      )}
      <Tabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ ...tab(t('shell.activity'), Bell), ...badge }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('shell.settings'), Settings)}
      />
    </Tabs.Navigator>
  );
}
