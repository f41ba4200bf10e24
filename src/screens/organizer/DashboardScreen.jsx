import {StyleSheet, View} from 'react-native';
import {NotificationButton} from '../../components/NotificationButton';
import {
  EmptyState,
  Header,
  QueryScrollView,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {useTheme} from '../../context/ThemeContext';
import {useDashboard} from '../../hooks/useManagedEvents';
import {radii, spacing} from '../../theme';
import {DashboardSkeleton} from './DashboardSkeleton';
import {EventPerformanceTable} from './EventPerformanceTable';
import {JoinsChart} from './JoinsChart';
import {NewEventButton} from './NewEventButton';
import {TotalsCard} from './TotalsCard';

export function DashboardScreen({navigation}) {
  const {user} = useAuth();
  const {colors} = useTheme();
  const query = useDashboard();

  return (
    <Screen>
      <Header style={styles.header}>
        <Row gap={spacing.sm}>
          <View style={styles.identity}>
            <Text
              variant="caption"
              color="headerTextSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              Organizer
            </Text>
            <Text
              role="heading"
              variant="heading"
              color="headerText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {user.displayName}
            </Text>
          </View>
          <NotificationButton />
          <NewEventButton />
        </Row>
      </Header>
      <QueryScrollView
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <DashboardSkeleton />
          </View>
        }
        contentStyle={styles.content}>
        {({totals, dailyJoins, joinChangePercent, events}) =>
          events.length > 0 ? (
            <>
              <View
                style={[styles.backdrop, {backgroundColor: colors.header}]}
              />
              <TotalsCard totals={totals} />
              <JoinsChart days={dailyJoins} changePercent={joinChangePercent} />
              <EventPerformanceTable events={events} query={query} />
            </>
          ) : (
            <EmptyState
              illustration="megaphone"
              title="Publish your first event"
              message="Once it’s approved, you’ll see here who looks, saves and joins."
              action={{
                label: 'Create an event',
                onPress: () => navigation.navigate('EventEditor'),
              }}
            />
          )
        }
      </QueryScrollView>
    </Screen>
  );
}

// The body starts under the header's corners, where `backdrop` continues the
// header behind the first card and scrolls away with it.
const styles = StyleSheet.create({
  header: {zIndex: 1, marginBottom: -radii.sheet},
  content: {paddingTop: radii.sheet},
  skeleton: {marginTop: spacing.lg},
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: -1,
    height: radii.sheet + 40,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  identity: {flex: 1, paddingLeft: spacing.xs},
});
