import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {memberScreens, publicScreens} from './screens';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

// Not native modals, which iOS would present above the sheets and toasts.
const SLIDE_UP = {animation: 'slide_from_bottom'};
const SLIDE_UP_SCREENS = [
  'CityPicker',
  'EventEditor',
  'PhotoEditor',
  'WriteReview',
];

function renderScreens(screens) {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={SLIDE_UP_SCREENS.includes(name) ? SLIDE_UP : undefined}
    />
  ));
}

/** When the current screen stops being listed, the first listed one opens. */
export function RootStack({hasEntered, isSignedIn, needsOnboarding}) {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {isSignedIn && needsOnboarding && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {hasEntered && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />

          {renderScreens(publicScreens)}
        </>
      )}
      {isSignedIn ? (
        renderScreens(memberScreens)
      ) : (
        <Stack.Screen
          name="SignIn"
          navigationKey={hasEntered ? 'guest' : 'welcome'}
          component={SignInScreen}
          options={hasEntered ? SLIDE_UP : undefined}
        />
      )}
    </Stack.Navigator>
  );
}
