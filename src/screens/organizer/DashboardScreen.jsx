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
import {useDashboard} from '../../hooks/useManagedEvents';
import {spacing} from '../../theme';
import {DashboardSkeleton} from './DashboardSkeleton';
import {EventPerformanceTable} from './EventPerformanceTable';
import {JoinsChart} from './JoinsChart';
import {NewEventButton} from './NewEventButton';
import {TotalsCard} from './TotalsCard';

export function DashboardScreen({navigation}) {
  const {user} = useAuth();

  const query = useDashboard();

  return (
    <Screen>
      <Header>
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
      <QueryScrollView query={query} skeleton={<DashboardSkeleton />}>
        {({totals, dailyJoins, joinChangePercent, events}) =>
          events.length > 0 ? (
            <>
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

const styles = StyleSheet.create({
  identity: {flex: 1, paddingLeft: spacing.xs},
});
