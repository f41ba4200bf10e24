import {useField} from 'formik';
import {StyleSheet} from 'react-native';
import {RATINGS} from '../../components/community/StarRating';
import {Field, Icon, Row, Text, Touchable} from '../../components/ui';
import {usePlatform} from '../../context/PlatformContext';
import {spacing} from '../../theme';
import {formatQuantity} from '../../utils/format';

const RATING_LABELS = [
  'Tap to rate',
  'Poor',
  'Fair',
  'Good',
  'Great',
  'Loved it',
];

/** Five stars bound to the Formik field `name`, where 0 means unrated. */
export function RatingField({name}) {
  const {haptics} = usePlatform();
  const [{value: rating}, {touched, error}, {setValue}] = useField(name);

  function selectRating(value) {
    haptics.trigger('selection');
    setValue(value);
  }

  return (
    <Field error={touched ? error : undefined}>
      <Row role="radiogroup" aria-label="Rating" gap={0} style={styles.stars}>
        {RATINGS.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-label={formatQuantity(value, 'star')}
            aria-checked={value === rating}
            onPress={() => selectRating(value)}
            style={styles.star}>
            <Icon
              name={value <= rating ? 'star' : 'star-outline'}
              size={38}
              color={value <= rating ? 'star' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </Row>
      <Text variant="bodyStrong" color="textSecondary" isCentered>
        {RATING_LABELS[rating]}
      </Text>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: {justifyContent: 'center'},
  star: {padding: spacing.xs + 2},
});
