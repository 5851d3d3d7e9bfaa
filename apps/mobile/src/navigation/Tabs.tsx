import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useHome } from '../api/queries';
import { HomeScreen } from '../features/home/HomeScreen';
import { keepAppForOffline } from '../native/offlineCopy';
import { later, useChunk } from './later';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** In a browser the other tabs only lie behind this one, where the keyboard would still reach them. */
function TabPage({ children }: { children: ReactNode }): ReactElement {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[{ flex: 1 }, hidden && ({ visibility: 'hidden' } as object)]}>{children}</View>
  );
}

export function Tabs(): ReactElement {
  // Once Home has its answer the other screens are fetched, Pay and the due date first.
  const answered = useHome().isFetchedAfterMount;
  const money = useChunk('money', answered);
  const rest = useChunk('rest', answered && !money.isFetching);
  const settled = answered && !money.isFetching && !rest.isFetching;
  // Only a customer has anything to read offline, so a visitor's data plan is spared the copy.
  useEffect(() => {
    if (settled) keepAppForOffline();
  }, [settled]);
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={later('History')} />
      <Tab.Screen name="Support" component={later('Support')} />
      <Tab.Screen name="More" component={later('More')} />
    </Tab.Navigator>
  );
}
