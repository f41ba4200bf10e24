import {useState} from 'react';
import {CategoryGrid} from '../../components/CategoryGrid';
import {useAuth} from '../../context/AuthContext';
import {MAX_FAVORITE_CATEGORIES} from '../../data/categories';
import {useFavoriteCategoryToggle} from '../../hooks/useFavoriteCategoryToggle';
import {useUpdateUser} from '../../hooks/useUpdateUser';
import {OnboardingStep} from './OnboardingStep';

export function CategoriesStep({step}) {
  const {user} = useAuth();
  const [selectedIds, setSelectedIds] = useState(user.categories);
  const toggleCategory = useFavoriteCategoryToggle(selectedIds, setSelectedIds);
  const updateUser = useUpdateUser({onSuccess: step.onNext});

  return (
    <OnboardingStep
      step={step}
      title="What are you into?"
      subtitle={`Pick up to ${MAX_FAVORITE_CATEGORIES}. You can change them later.`}
      action={{
        label: selectedIds.length
          ? `Continue with ${selectedIds.length}`
          : 'Continue',
        isPending: updateUser.isPending,
        onPress: () => updateUser.mutate({categories: selectedIds}),
      }}>
      <CategoryGrid selectedIds={selectedIds} onPress={toggleCategory} />
    </OnboardingStep>
  );
}
