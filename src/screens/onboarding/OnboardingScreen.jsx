import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {usePreference} from '../../context/PreferencesContext';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {CategoriesStep} from './CategoriesStep';
import {LocationStep} from './LocationStep';
import {NotificationsStep} from './NotificationsStep';

const STEPS = [LocationStep, CategoriesStep, NotificationsStep];

/** The navigator removes this screen once `needsOnboarding` is false. */
export function OnboardingScreen() {
  const [, setNeedsOnboarding] = usePreference('needsOnboarding', false);
  const [index, setIndex] = useState(0);
  const isFocused = useIsFocused();
  const isLastStep = index === STEPS.length - 1;
  const Step = STEPS[index];

  const step = {
    index,
    count: STEPS.length,
    onBack: () => setIndex(index - 1),
    onNext: () =>
      isLastStep ? setNeedsOnboarding(false) : setIndex(index + 1),
  };
  useAndroidBack(isFocused && index > 0, step.onBack);

  return <Step step={step} />;
}
