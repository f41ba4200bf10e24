import {Image} from 'react-native';
import {illustrations} from '../../assets/illustrations';

export function Illustration({name, size = 44, style}) {
  return (
    <Image
      aria-hidden
      source={illustrations[name]}
      style={[{width: size, height: size}, style]}
    />
  );
}
