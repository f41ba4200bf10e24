import {screen} from '@testing-library/react-native';
import {pressControl} from '../../support/controls';
import {renderOrganizerScreen} from '../../support/managedEvents';
import {getCurrentRoute} from '../../support/renderScreen';

const DAILY_JOINS = [
  {date: '2027-06-01', joinCount: 2},
  {date: '2027-06-02', joinCount: 5},
];

function renderDashboard(getDashboard) {
  return renderOrganizerScreen('Dashboard', {responses: {getDashboard}});
}

test('shows the six totals', async () => {
  renderDashboard({
    dailyJoins: DAILY_JOINS,
    events: {items: [{}]},
    totals: {
      publishedCount: 18,
      joinCount: 912,
      favoriteCount: 1400,
      viewCount: 12600,
      followerCount: 7,
      rating: 5,
    },
  });

  for (const label of [
    'Published: 18',
    'Joins: 912',
    'Favorites: 1.4k',
    'Views: 12.6k',
    'Followers: 7',
    'Rating: 5.0',
  ]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('invites a new organizer to create an event', async () => {
  renderDashboard({dailyJoins: DAILY_JOINS});

  await pressControl('Create an event');

  expect(getCurrentRoute().name).toBe('EventEditor');
});

test('describes the chart for a screen reader', async () => {
  renderDashboard({
    dailyJoins: DAILY_JOINS,
    joinChangePercent: 24,
    events: {items: [{}]},
  });

  expect(await screen.findByLabelText('Jun 1: 2, Jun 2: 5')).toBeOnTheScreen();
  expect(screen.getByText('+24%')).toBeOnTheScreen();
});

test('opens Event manage from a later page of the table', async () => {
  renderDashboard(({query}) => ({
    dailyJoins: DAILY_JOINS,
    events: query.cursor
      ? {items: [{title: 'Late set', viewCount: 9, drawEntryCount: 3}]}
      : {items: [{title: 'Open mic'}], nextCursor: 'next'},
  }));

  await pressControl('Show more');
  await pressControl('Late set, Views: 9, Saves: 0, Joins: 0, Entries: 3');

  expect(getCurrentRoute().name).toBe('EventManage');
});

test('reloads the totals when its tab is opened again', async () => {
  const dashboard = {dailyJoins: DAILY_JOINS, events: {items: [{}]}};
  const {server} = renderDashboard(dashboard);
  await screen.findByLabelText('Joins: 0');
  await pressControl('Profile', 'tab');
  server.setResponses({getDashboard: {...dashboard, totals: {joinCount: 3}}});

  await pressControl('Dashboard', 'tab');

  expect(await screen.findByLabelText('Joins: 3')).toBeOnTheScreen();
});

test('marks a cancelled event in the table', async () => {
  renderDashboard({
    dailyJoins: DAILY_JOINS,
    events: {items: [{isCancelled: true}]},
  });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
