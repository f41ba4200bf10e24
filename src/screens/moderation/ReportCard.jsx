import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Icon, Row, Text, Touchable} from '../../components/ui';
import {REPORT_REASON_LABELS} from '../../data/reportReasons';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {formatQuantity} from '../../utils/format';
import {formatTimeAgo} from '../../utils/time';
import {ReportDecisionButtons} from './ReportDecisionButtons';
import {TargetPreview} from './TargetPreview';

const TARGET_LABELS = {
  review: 'Review',
  event: 'Event',
  profile: 'Profile',
  draw: 'Draw',
};

export function ReportCard({report}) {
  const navigation = useNavigation();
  const now = useNow();
  const {targetType, author, content} = report;

  function openTarget() {
    if (targetType === 'profile') {
      navigation.navigate('OrganizerProfile', {organizerId: author.id});
    } else {
      navigation.navigate('EventDetail', {eventId: content.eventId});
    }
  }

  const preview = (
    <TargetPreview targetType={targetType} author={author} content={content} />
  );
  return (
    <Card role="article" style={styles.card}>
      <Row gap={spacing.sm} isWrapping>
        <Badge label={TARGET_LABELS[targetType]} />
        <Badge
          label={formatQuantity(report.reportCount, 'report')}
          tone="danger"
        />
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatTimeAgo(report.createdAt, now)}
        </Text>
      </Row>
      {content ? (
        <Touchable onPress={openTarget}>{preview}</Touchable>
      ) : (
        preview
      )}
      {report.complaints.map(({id, reason, details}) => (
        <Row key={id} gap={spacing.sm} style={styles.complaint}>
          <Icon name="flag" size={16} color="dangerText" />
          <View style={styles.texts}>
            <Text variant="captionStrong">{REPORT_REASON_LABELS[reason]}</Text>
            {details ? (
              <Text variant="caption" color="textSecondary">
                {details}
              </Text>
            ) : null}
          </View>
        </Row>
      ))}
      <ReportDecisionButtons report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  time: {marginLeft: 'auto'},
  complaint: {alignItems: 'flex-start'},
  texts: {flex: 1},
});
