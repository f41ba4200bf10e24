import {Icon, Row} from '../../components/ui';

export const RATINGS = [1, 2, 3, 4, 5];

export function StarRating({rating, size = 14}) {
  return (
    <Row accessible role="img" aria-label={`${rating} of 5 stars`} gap={1}>
      {RATINGS.map(value => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={size}
          color="star"
        />
      ))}
    </Row>
  );
}
