import {usePlatform} from '../../context/PlatformContext';
import {BenefitList} from './BenefitList';
import {OnboardingStep} from './OnboardingStep';
import {OrbitIllustration} from './OrbitIllustration';

const BENEFITS = [
  {
    illustration: 'calendar',
    title: 'Reminders',
    subtitle: 'The day before an event you joined, and two hours before.',
  },
  {
    illustration: 'megaphone',
    title: 'New events',
    subtitle: 'From the organizers you follow.',
  },
  {
    illustration: 'trophy',
    title: 'Prize draws',
    subtitle: 'Find out whether you won.',
  },
];

export function NotificationsStep({step}) {
  const {push} = usePlatform();
  return (
    <OnboardingStep
      step={step}
      title="Stay in the loop"
      subtitle="You choose what we tell you about."
      action={{
        label: 'Turn on notifications',
        icon: 'notifications',
        onPress: () => push.requestPermission().finally(step.onNext),
      }}>
      <OrbitIllustration name="bell" />
      <BenefitList benefits={BENEFITS} />
    </OnboardingStep>
  );
}
