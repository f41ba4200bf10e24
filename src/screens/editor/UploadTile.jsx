import {Image, StyleSheet, View} from 'react-native';
import {Icon, ProgressBar} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme';
import {ImageTile} from './ImageTile';

/** A photo that is not on the server yet. `upload` is null while it is queued. */
export function UploadTile({image, upload, onRemove}) {
  const {colors} = useTheme();
  const hasFailed = upload?.status === 'error';

  return (
    <ImageTile
      aria-label={hasFailed ? 'Remove failed photo' : 'Cancel upload'}
      onPress={onRemove}>
      <Image source={{uri: image.uri}} style={StyleSheet.absoluteFill} />
      <View
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
      />
      <Icon name="close-circle" size={26} color="onImage" />
      {!hasFailed && (
        <ProgressBar
          label="Upload progress"
          progress={upload?.progress ?? 0}
          style={styles.progress}
        />
      )}
    </ImageTile>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    height: 6,
  },
});
