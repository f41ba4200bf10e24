import {useState} from 'react';
import {Modal, StyleSheet, useWindowDimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gallery} from 'react-native-zoom-toolkit';
import {Badge, IconButton, Photo, Row} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme';

/** Full-screen images with pinch and double-tap zoom. Open while mounted. */
export function ImageViewer({urls, initialIndex, onClose}) {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const backgroundColor = colors.night;

  // On Android a Modal is outside the app's gesture root, so it needs its own.
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.root, {backgroundColor}]}>
        <Gallery
          data={urls}
          initialIndex={initialIndex}
          gap={spacing.lg}
          renderItem={url => (
            <Photo
              uri={url}
              resizeMode="contain"
              style={{width, height, backgroundColor}}
            />
          )}
          onIndexChange={setIndex}
          onSwipe={direction => direction === 'down' && onClose()}
        />
        <Row style={[styles.bar, {top: top + spacing.sm}]}>
          <IconButton
            icon="close"
            label="Close"
            variant="header"
            onPress={onClose}
          />
          {urls.length > 1 && (
            <Badge label={`${index + 1} of ${urls.length}`} tone="image" />
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'space-between',
    zIndex: 1,
  },
});
