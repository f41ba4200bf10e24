import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DiscardGuard} from '../../components/DiscardGuard';
import {BottomBar, Button, Header, Screen} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {useUpdateProfile} from '../../hooks/useAccount';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useGoBackOnSuccess} from '../../hooks/useGoBackOnSuccess';
import {showToast} from '../../utils/toast';
import {HomeCitySearch} from './HomeCitySearch';
import {ProfileFields} from './ProfileFields';
import {
  buildFormValues,
  buildProfileChanges,
  describeInvalidField,
  profileSchema,
} from './profileForm';

export function EditProfileScreen({navigation}) {
  const {user} = useAuth();
  const [initialValues] = useState(() => buildFormValues(user));
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const {mutate, isPending, isSuccess} = useUpdateProfile({
    successMessage: 'Profile saved.',
  });
  const form = useFormik({
    initialValues,
    validationSchema: profileSchema,
    onSubmit: (values, {setErrors}) =>
      mutate(buildProfileChanges(values), {
        onError: error => setErrors(error.fieldErrors ?? {}),
      }),
  });

  useAndroidBack(isChoosingCity, () => setIsChoosingCity(false));

  useGoBackOnSuccess(isSuccess);

  function handleSave() {
    // The invalid field can be scrolled out of view.
    const errorMessage = describeInvalidField(form.values);
    if (errorMessage) {
      showToast(errorMessage, {type: 'error'});
    }
    form.submitForm();
  }

  function handleCityChange(city) {
    form.setFieldValue('city', city);
    setIsChoosingCity(false);
  }

  return (
    <FormikProvider value={form}>
      <Screen aria-hidden={isChoosingCity}>
        <Header title="Edit profile" onBack={navigation.goBack} />
        <ProfileFields
          user={user}
          onCityPress={() => setIsChoosingCity(true)}
        />
        <BottomBar>
          <Button
            label="Save"
            isPending={isPending}
            onPress={handleSave}
            style={styles.saveButton}
          />
        </BottomBar>
      </Screen>
      {isChoosingCity && (
        <View style={StyleSheet.absoluteFill}>
          <HomeCitySearch
            cityName={form.values.city}
            onChange={handleCityChange}
            onClose={() => setIsChoosingCity(false)}
          />
        </View>
      )}
      <DiscardGuard isEnabled={form.dirty && !isSuccess} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  saveButton: {flex: 1},
});
