import {useAuth} from '../../context/AuthContext';
import {useUpdateProfile} from '../../hooks/useAccount';
import {HomeCitySearch} from './HomeCitySearch';

export function ProfileCityScreen({navigation}) {
  const {user} = useAuth();
  const updateProfile = useUpdateProfile({successMessage: 'City saved.'});

  function handleChange(city) {
    updateProfile.mutate({city});
    navigation.goBack();
  }

  return (
    <HomeCitySearch
      cityName={user.city}
      onChange={handleChange}
      onClose={navigation.goBack}
    />
  );
}
