import {useFormikContext} from 'formik';
import {CategoryGrid} from '../../components/CategoryGrid';
import {
  Field,
  FormTextField,
  OfflineBanner,
  ScreenScrollView,
  SectionTitle,
  SelectField,
  Text,
} from '../../components/ui';
import {MAX_FAVORITE_CATEGORIES} from '../../data/categories';
import {SOCIAL_LINK_KINDS} from '../../data/socialLinks';
import {useFavoriteCategoryToggle} from '../../hooks/useFavoriteCategoryToggle';
import {MAX_BIO_LENGTH, MAX_NAME_LENGTH} from './profileForm';
import {ProfilePhotoButton} from './ProfilePhotoButton';

export function ProfileFields({user, onCityPress}) {
  const {values, errors, setFieldValue} = useFormikContext();
  const toggleCategory = useFavoriteCategoryToggle(values.categories, ids =>
    setFieldValue('categories', ids),
  );
  const isOrganizer = user.role === 'organizer';

  return (
    <ScreenScrollView>
      <OfflineBanner />
      <ProfilePhotoButton user={user} size={88} />
      <FormTextField
        name="displayName"
        label="Name"
        hint="Shown on your reviews and to organizers."
        maxCodePoints={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <FormTextField
        name="bio"
        label="Bio"
        placeholder={
          isOrganizer
            ? 'What kind of events do you run?'
            : 'What do you like to do?'
        }
        maxCodePoints={MAX_BIO_LENGTH}
        multiline
      />
      <SelectField
        label="City"
        value={values.city}
        error={errors.city}
        onPress={onCityPress}
      />
      {isOrganizer && (
        <>
          <SectionTitle title="Links" />
          <Field
            error={errors.socialLinks}
            hint="Shown on your public profile."
          />
          {SOCIAL_LINK_KINDS.map(({kind, name, profileUrl}) => (
            <FormTextField
              key={kind}
              name={`links.${kind}`}
              label={name}
              placeholder={profileUrl ? '@name or link' : 'example.com'}
              inputMode={profileUrl ? 'email' : 'url'}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
            />
          ))}
        </>
      )}
      <SectionTitle title="Favorite categories">
        <Text variant="caption" color="textSecondary" isTabular>
          {values.categories.length} of {MAX_FAVORITE_CATEGORIES}
        </Text>
      </SectionTitle>
      <CategoryGrid selectedIds={values.categories} onPress={toggleCategory} />
    </ScreenScrollView>
  );
}
