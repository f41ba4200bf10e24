import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Button,
  IconButton,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import {useGoBackOnSuccess} from '../../../hooks/useGoBackOnSuccess';
import {spacing} from '../../../theme';
import {CropControls} from './CropControls';
import {CropStage} from './CropStage';
import {FilterPicker} from './FilterPicker';
import {buildImageEdits} from './imageEdits';
import {PHOTO_FILTERS} from './photoFilters';
import {useSavePhoto} from './useSavePhoto';

// The toolbar above the stage plus the controls below it.
const CONTROLS_HEIGHT = 280;

export function PhotoEditorScreen({navigation, route}) {
  const {image} = route.params;
  const {width, height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const cropRef = useRef(null);
  const [filter, setFilter] = useState(PHOTO_FILTERS[0]);
  const {savePhoto, isSaving, isSaved, progress, errorMessage, canRetry} =
    useSavePhoto();

  useGoBackOnSuccess(isSaved);

  function handleSave() {
    const edits = buildImageEdits(
      image,
      cropRef.current.crop(),
      filter.colorMatrix,
    );
    savePhoto({...image, edits});
  }

  return (
    <Screen background="night" style={{paddingTop: top, paddingBottom: bottom}}>
      <Row style={styles.toolbar}>
        <IconButton
          icon="close"
          label="Close"
          variant="header"
          onPress={navigation.goBack}
        />
        <Text
          role="heading"
          variant="title"
          color="onImage"
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          Edit photo
        </Text>
        <Button
          label="Save"
          variant="accent"
          isSmall
          isPending={isSaving}
          onPress={handleSave}
        />
      </Row>
      <View>
        <CropStage
          ref={cropRef}
          image={image}
          colorMatrix={filter.colorMatrix}
          width={width}
          height={Math.min(width, height - top - bottom - CONTROLS_HEIGHT)}
        />
        {isSaving && (
          <ProgressBar
            label="Uploading photo"
            progress={progress}
            style={styles.status}
          />
        )}
        {errorMessage ? (
          <Notice
            tone="danger"
            title="Your photo wasn’t changed"
            message={errorMessage}
            action={canRetry && {label: 'Retry', onPress: handleSave}}
            style={styles.status}
          />
        ) : null}
      </View>
      <ScrollView contentContainerStyle={styles.controls}>
        <Text variant="caption" color="headerTextSecondary" isCentered>
          Drag to move, pinch to zoom
        </Text>
        <CropControls cropRef={cropRef} disabled={isSaving} />
        <FilterPicker
          uri={image.uri}
          selectedFilter={filter}
          disabled={isSaving}
          onSelect={setFilter}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  title: {flex: 1},
  status: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
  },
  controls: {gap: spacing.lg, padding: spacing.md, paddingTop: spacing.lg},
});
