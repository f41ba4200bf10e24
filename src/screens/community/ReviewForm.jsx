import {Formik} from 'formik';
import {StyleSheet} from 'react-native';
import {number, object, string} from 'yup';
import {DiscardGuard} from '../../components/DiscardGuard';
import {FormRadioGroup} from '../../components/FormRadioGroup';
import {
  BottomBar,
  Button,
  Card,
  FormTextField,
  Notice,
  OfflineBanner,
  ScreenScrollView,
  Text,
} from '../../components/ui';
import {useGoBackOnSuccess} from '../../hooks/useGoBackOnSuccess';
import {useNow} from '../../hooks/useNow';
import {useSaveReview} from '../../hooks/useReviews';
import {spacing} from '../../theme';
import {formatEventStart} from '../../utils/eventTime';
import {buildTextSchema} from '../../utils/validation';
import {RatingField} from './RatingField';

const MAX_TEXT_LENGTH = 500;

const reviewSchema = object({
  eventId: string().required('Choose the event.'),
  rating: number().min(1, 'Choose 1 to 5 stars.'),
  text: buildTextSchema({max: MAX_TEXT_LENGTH}),
});

/** Edits `review`, or writes a new one about one of `events`. */
export function ReviewForm({events, review}) {
  const now = useNow();
  const {mutate: saveReview, isPending, isSuccess} = useSaveReview(review?.id);

  useGoBackOnSuccess(isSuccess);

  function handleSubmit(values, {setErrors}) {
    saveReview(values, {onError: error => setErrors(error.fieldErrors ?? {})});
  }

  return (
    <Formik
      initialValues={{
        eventId: events[0].id,
        rating: review?.rating ?? 0,
        text: review?.text ?? '',
      }}
      validationSchema={reviewSchema}
      onSubmit={handleSubmit}>
      {({values, dirty, submitForm}) => (
        <>
          <ScreenScrollView>
            <OfflineBanner />
            {review?.hidden && (
              <Notice
                tone="danger"
                icon="eye-off-outline"
                message="A moderator hid this review. It stays hidden after you edit it."
              />
            )}
            {events.length > 1 && (
              <Card style={styles.events}>
                <FormRadioGroup
                  name="eventId"
                  label="Which event?"
                  options={events.map(event => ({
                    value: event.id,
                    title: event.title,
                    subtitle: formatEventStart(event, now),
                  }))}
                />
              </Card>
            )}
            <Card style={styles.rating}>
              <Text color="textSecondary" isCentered>
                How was it?
              </Text>
              <Text role="heading" variant="title" isCentered>
                {events.find(event => event.id === values.eventId).title}
              </Text>
              <RatingField name="rating" />
            </Card>
            <FormTextField
              name="text"
              label="Your review (optional)"
              placeholder="What should the next person know?"
              hint="Reviews are public and show your name and photo."
              multiline
              maxCodePoints={MAX_TEXT_LENGTH}
            />
          </ScreenScrollView>
          <BottomBar>
            <Button
              label={review ? 'Save changes' : 'Post review'}
              isPending={isPending}
              onPress={submitForm}
              style={styles.submit}
            />
          </BottomBar>
          <DiscardGuard isEnabled={dirty && !isSuccess} />
        </>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  events: {paddingBottom: spacing.xs},
  rating: {gap: spacing.xs},
  submit: {flex: 1},
});
