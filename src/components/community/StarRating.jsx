import {Icon, Row} from '../../components/ui';

export const RATINGS = [1, 2, 3, 4, 5];

function getStarIcon(value, rating) {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (value <= nearestHalf) {
    return 'star';
  }
  return value - nearestHalf === 0.5 ? 'star-half' : 'star-outline';
}

export function StarRating({rating, size = 14}) {
  return (
    <Row accessible role="img" aria-label={`${rating} of 5 stars`} gap={1}>
      {RATINGS.map(value => (
        <Icon
          key={value}
          name={getStarIcon(value, rating)}
          size={size}
          color="star"
        />
      ))}
    </Row>
  );
}
