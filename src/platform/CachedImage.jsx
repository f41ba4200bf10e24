import FastImage from '@d11/react-native-fast-image';

export function prefetchImages(urls) {
  FastImage.preload(urls.map(uri => ({uri})));
}

export function CachedImage({uri, ...imageProps}) {
  return <FastImage source={{uri}} {...imageProps} />;
}
