import {Image} from 'react-native';

export default function FakeCachedImage({uri, ...imageProps}) {
  return <Image source={{uri}} {...imageProps} />;
}
