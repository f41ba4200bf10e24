import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/ui';
import {useLocation} from '../../context/LocationContext';
import {BenefitList} from './BenefitList';
import {OnboardingStep} from './OnboardingStep';
import {OrbitIllustration} from './OrbitIllustration';

const BENEFITS = [
  {
    illustration: 'compass',
    title: 'Events around you',
    subtitle: 'See what’s close, and how far away it is.',
  },
  {
    illustration: 'shield',
    title: 'Private to you',
    subtitle: 'Used only while the app is open. No one else sees it.',
  },
];

export function LocationStep({step}) {
  const navigation = useNavigation();
  const {status, requestDeviceLocation} = useLocation();

  function openCityPicker() {
    step.onNext();
    navigation.navigate('CityPicker');
  }

  async function handleUseLocation() {
    if ((await requestDeviceLocation()) === 'granted') {
      step.onNext();
    } else {
      openCityPicker();
    }
  }

  return (
    <OnboardingStep
      step={step}
      title="Where are you?"
      subtitle="We use your location to find events nearby."
      action={{
        label: 'Use my location',
        icon: 'navigate',
        isPending: status === 'locating',
        onPress: handleUseLocation,
      }}>
      <OrbitIllustration name="pushpin" />
      <BenefitList benefits={BENEFITS} />
      <Button
        label="Choose a city instead"
        variant="text"
        isSmall
        onPress={openCityPicker}
      />
    </OnboardingStep>
  );
}
