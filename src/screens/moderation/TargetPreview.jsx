import {StyleSheet, View} from 'react-native';
import {StarRating} from '../../components/community/StarRating';
import {Photo, Row, Text} from '../../components/ui';
import {InsetPanel} from './InsetPanel';

/** What a report or decision is about. `content` is null once it is deleted. */
export function TargetPreview({targetType, author, content, maxLineCount}) {
  return (
    <InsetPanel>
      <Row>
        {content?.imageUrl && <Photo uri={content.imageUrl} size={48} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">
            {content?.title ?? `This ${targetType} was deleted`}
          </Text>
          {targetType !== 'profile' && (
            <Text variant="caption" color="textSecondary">
              {`${targetType === 'review' ? 'Reviewed' : 'Organized'} by ${author.displayName}`}
            </Text>
          )}
        </View>
      </Row>
      {content?.rating && <StarRating rating={content.rating} />}
      {content?.text ? (
        <Text variant="caption" numberOfLines={maxLineCount}>
          {content.text}
        </Text>
      ) : null}
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
});
