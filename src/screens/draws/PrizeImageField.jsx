import {useField} from 'formik';
import {StyleSheet} from 'react-native';
import {
  Button,
  Field,
  IconButton,
  Notice,
  Photo,
  ProgressBar,
} from '../../components/ui';
import {useImagePicker} from '../../hooks/useImagePicker';
import {radii, spacing} from '../../theme';

/** `upload` is a useImageUpload result. A failed upload keeps the current photo. */
export function PrizeImageField({upload}) {
  const [{value}, {error}, {setValue}] = useField('prizeImage');
  const {pickFromLibrary} = useImagePicker();

  async function pickPhoto() {
    const [image] = await pickFromLibrary();
    if (image) {
      upload.uploadImage(image);
    }
  }

  return (
    <Field label="Photo (optional)" error={error}>
      {value && (
        <Photo uri={value} style={styles.photo}>
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            variant="image"
            onPress={() => setValue(null)}
            style={styles.remove}
          />
        </Photo>
      )}
      {upload.status === 'error' && (
        <Notice
          tone="danger"
          message={upload.errorMessage}
          action={upload.canRetry && {label: 'Retry', onPress: upload.retry}}
        />
      )}
      {upload.status === 'uploading' ? (
        <>
          <ProgressBar label="Uploading photo" progress={upload.progress} />
          <Button
            label="Cancel upload"
            variant="secondary"
            onPress={upload.cancel}
          />
        </>
      ) : (
        <Button
          label={value ? 'Change photo' : 'Add a photo'}
          icon="image-outline"
          variant="secondary"
          onPress={pickPhoto}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: {aspectRatio: 2, borderRadius: radii.field},
  remove: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
