import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useOrganizerMode} from '../hooks/useOrganizerMode';
import {tabScreens} from './screens';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

const PARTICIPANT_TABS = [
  {name: 'Discover', icon: 'compass'},
  {name: 'Map', icon: 'map'},
  {name: 'Favorites', icon: 'heart'},
  {name: 'Rewards', icon: 'gift'},
  {name: 'Profile', icon: 'person'},
];

const ORGANIZER_TABS = [
  {name: 'Dashboard', icon: 'stats-chart'},
  {name: 'OrganizerEvents', title: 'Events', icon: 'calendar'},
  {name: 'Profile', icon: 'person'},
];

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const {isOrganizerMode} = useOrganizerMode();
  const tabs = isOrganizerMode ? ORGANIZER_TABS : PARTICIPANT_TABS;

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {tabs.map(({name, ...options}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={tabScreens[name]}
          options={options}
        />
      ))}
    </Tab.Navigator>
  );
}
