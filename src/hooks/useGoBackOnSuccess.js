import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Leave the screen after the render in which `isSuccess` disables DiscardGuard. */
export function useGoBackOnSuccess(isSuccess) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);
}
