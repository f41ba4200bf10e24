import {Image} from 'react-native';

export function FakeCachedImage({uri, ...imageProps}) {
  return <Image source={{uri}} {...imageProps} />;
}
