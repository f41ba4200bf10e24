import {useFormikContext} from 'formik';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionSheet, Icon, Sheet, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {useImagePicker} from '../../hooks/useImagePicker';
import {ImageTile} from './ImageTile';
import {PosterGrid} from './PosterGrid';

const SOURCES = [
  {name: 'photo', label: 'Photo', icon: 'image-outline'},
  {name: 'poster', label: 'Poster', icon: 'color-wand-outline'},
];

export function AddImageTiles({remainingCount, onPickPhotos, onPickPoster}) {
  const {colors} = useTheme();
  const {values} = useFormikContext();
  const {pickFromLibrary, takePhoto} = useImagePicker();
  const [sourceName, setSourceName] = useState(null);

  function closeSheet() {
    setSourceName(null);
  }

  function pickPoster({url, thumbnailUrl}) {
    closeSheet();
    onPickPoster({url, thumbnailUrl});
  }

  async function pickLibraryPhotos() {
    onPickPhotos(await pickFromLibrary(remainingCount));
  }

  return (
    <>
      {SOURCES.map(({name, label, icon}) => (
        <ImageTile
          key={name}
          aria-label={`Add a ${name}`}
          onPress={() => setSourceName(name)}
          style={[styles.tile, {borderColor: colors.textSecondary}]}>
          <Icon name={icon} size={22} color="textSecondary" />
          <Text
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </ImageTile>
      ))}
      <ActionSheet
        isVisible={sourceName === 'photo'}
        title="Add a photo"
        onClose={closeSheet}
        actions={[
          {
            title: 'Choose from library',
            icon: 'images-outline',
            onPress: pickLibraryPhotos,
          },
          {
            title: 'Take a photo',
            icon: 'camera-outline',
            onPress: async () => onPickPhotos(await takePhoto()),
          },
        ]}
      />
      <Sheet
        isVisible={sourceName === 'poster'}
        title="Choose a poster"
        onClose={closeSheet}>
        <PosterGrid
          categoryId={values.categoryId}
          usedUrls={values.images.map(image => image.url)}
          onPick={pickPoster}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {borderWidth: 1, borderStyle: 'dashed'},
});
