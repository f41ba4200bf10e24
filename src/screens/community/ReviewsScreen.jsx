import {
  Avatar,
  Card,
  EmptyState,
  Header,
  ListRow,
  ListSkeleton,
  PagedList,
  Screen,
} from '../../components/ui';
import {StyleSheet} from 'react-native';
import {useOrganizerProfile} from '../../hooks/useCommunity';
import {useOrganizerReviews} from '../../hooks/useReviews';
import {spacing} from '../../theme';
import {formatRating} from './OrganizerRating';
import {ReviewCard} from './ReviewCard';
import {WriteReviewButton} from './WriteReviewButton';

export function ReviewsScreen({navigation, route}) {
  const {organizerId} = route.params;
  const {data: organizer} = useOrganizerProfile(organizerId);
  const {query, reviews} = useOrganizerReviews(organizerId);

  return (
    <Screen>
      <Header
        title="Reviews"
        onBack={navigation.goBack}
        actions={
          <WriteReviewButton organizerId={organizerId} variant="accent" />
        }
      />
      <PagedList
        query={query}
        items={reviews}
        skeleton={<ListSkeleton imageSize={52} />}
        renderItem={({item}) => <ReviewCard review={item} />}
        header={
          organizer && (
            <Card style={styles.summary}>
              <ListRow
                title={organizer.displayName}
                subtitle={formatRating(organizer)}
                leading={
                  <Avatar
                    name={organizer.displayName}
                    photoUrl={organizer.photoUrl}
                  />
                }
              />
            </Card>
          )
        }
        emptyState={
          <EmptyState
            illustration="star"
            title="No reviews yet"
            message="Reviews appear here after an event has ended."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {paddingVertical: spacing.xs},
});
