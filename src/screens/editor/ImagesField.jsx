import {useField} from 'formik';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Badge, Field, Notice, Photo, Row} from '../../components/ui';
import {spacing} from '../../theme';
import {MAX_IMAGE_COUNT} from '../../utils/eventForm';
import {AddImageTiles} from './AddImageTiles';
import {ImageMenu} from './ImageMenu';
import {ImageTile} from './ImageTile';
import {UploadTile} from './UploadTile';

export function ImagesField({uploads}) {
  const [{value: images}, {error}, {setValue}] = useField('images');
  const [menuIndex, setMenuIndex] = useState(null);
  const {upload} = uploads;
  const imageCount = images.length + uploads.images.length;

  return (
    <Field
      label={`Cover images · ${imageCount} of ${MAX_IMAGE_COUNT}`}
      error={error}>
      <Row gap={spacing.sm} isWrapping>
        {images.map(({url, thumbnailUrl}, index) => (
          <ImageTile
            key={`${index}-${url}`}
            aria-label={index === 0 ? 'Image 1, cover' : `Image ${index + 1}`}
            onPress={() => setMenuIndex(index)}>
            <Photo uri={thumbnailUrl} style={StyleSheet.absoluteFill} />
            {index === 0 && (
              <Badge label="Cover" tone="image" style={styles.badge} />
            )}
          </ImageTile>
        ))}
        {uploads.images.map((image, index) => (
          <UploadTile
            key={`${index}-${image.uri}`}
            image={image}
            upload={index === 0 ? upload : null}
            onRemove={() => uploads.removeImage(image)}
          />
        ))}
        {imageCount < MAX_IMAGE_COUNT && (
          <AddImageTiles
            remainingCount={MAX_IMAGE_COUNT - imageCount}
            onPickPhotos={uploads.addImages}
            onPickPoster={poster => setValue([...images, poster])}
          />
        )}
      </Row>
      {upload.status === 'error' && uploads.images.length > 0 && (
        <Notice
          tone="danger"
          message={upload.errorMessage}
          action={
            upload.canRetry
              ? {label: 'Retry', onPress: upload.retry}
              : {
                  label: 'Remove',
                  onPress: () => uploads.removeImage(uploads.images[0]),
                }
          }
        />
      )}
      <ImageMenu
        images={images}
        index={menuIndex}
        onChange={setValue}
        onClose={() => setMenuIndex(null)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', bottom: 6, left: 6},
});
