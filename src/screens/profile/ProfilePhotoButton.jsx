import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionSheet,
  Avatar,
  ConfirmSheet,
  Icon,
  Touchable,
} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {useUpdateProfile} from '../../hooks/useAccount';
import {useImagePicker} from '../../hooks/useImagePicker';
import {radii, spacing} from '../../theme';

export function ProfilePhotoButton({user, size}) {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {pickFromLibrary, takePhoto} = useImagePicker();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removePhoto = useUpdateProfile({
    successMessage: 'Photo removed.',
    onSuccess: () => setIsConfirmingRemoval(false),
  });

  function openEditor([image]) {
    if (image) {
      navigation.navigate('PhotoEditor', {image});
    }
  }

  return (
    <>
      <Touchable
        aria-label={user.photoUrl ? 'Change photo' : 'Add photo'}
        onPress={() => setIsMenuVisible(true)}
        style={styles.button}>
        <Avatar
          name={user.displayName}
          photoUrl={user.photoThumbnailUrl}
          size={size}
        />
        <View style={[styles.badge, {backgroundColor: colors.accent}]}>
          <Icon name="camera" size={17} color="onAccent" />
        </View>
      </Touchable>
      <ActionSheet
        isVisible={isMenuVisible}
        title="Profile photo"
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            icon: 'images-outline',
            title: 'Choose from library',
            onPress: () => pickFromLibrary().then(openEditor),
          },
          {
            icon: 'camera-outline',
            title: 'Take a photo',
            onPress: () => takePhoto().then(openEditor),
          },
          user.photoUrl && {
            icon: 'trash-outline',
            title: 'Remove photo',
            isDestructive: true,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
      />
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        title="Remove your photo?"
        message="People will see your initials instead."
        confirmLabel="Remove"
        isDestructive
        isPending={removePhoto.isPending}
        onConfirm={() => removePhoto.mutate({photoUrl: null})}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'center', marginBottom: spacing.xs},
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -2,
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
