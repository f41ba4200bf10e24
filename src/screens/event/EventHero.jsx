import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Badge, Photo, Touchable} from '../../components/ui';
import {radii, spacing} from '../../theme';
import {ImageViewer} from './ImageViewer';

export const HERO_OVERLAP = 56;

const HEIGHT_FRACTION = 0.43;
const PREVIEW_HEIGHT = 280;
// A built-in poster has its subject above the center, so it is cropped lower.
const POSTER_HEIGHT_FACTOR = 1.3;

export function useHeroHeight() {
  return Math.round(useWindowDimensions().height * HEIGHT_FRACTION);
}

function getImageHeight(url, pageHeight) {
  const isPoster = url?.includes('/media/posters/');
  return isPoster ? pageHeight * POSTER_HEIGHT_FACTOR : pageHeight;
}

/** The event's images, side by side. A tap opens them full screen. */
export function EventHero({event, isPreview}) {
  const heroHeight = useHeroHeight();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  const {images, imageCardUrls = images} = event;
  const height = isPreview ? PREVIEW_HEIGHT : heroHeight;
  const pageUrls = images.length > 0 ? imageCardUrls : [event.coverUrl];

  return (
    <View
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}
      style={styles.hero}>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {pageUrls.map((url, index) => (
          <Touchable
            key={index}
            aria-label={`Photo ${index + 1} of ${pageUrls.length}`}
            disabled={images.length === 0}
            onPress={() => setViewerIndex(index)}
            style={[styles.page, {width, height}]}>
            <Photo uri={url} style={{height: getImageHeight(url, height)}} />
          </Touchable>
        ))}
      </ScrollView>
      {images.length > 1 && (
        <Badge
          icon="images-outline"
          label={`${pageIndex + 1}/${images.length}`}
          tone="image"
          style={styles.counter}
        />
      )}
      {viewerIndex !== null && (
        <ImageViewer
          urls={images}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  page: {overflow: 'hidden'},
  counter: {
    position: 'absolute',
    right: spacing.lg,
    bottom: HERO_OVERLAP + spacing.md,
    pointerEvents: 'none',
  },
});
