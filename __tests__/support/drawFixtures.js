import {configureApiClient} from '../../src/services/apiClient';
import {buildFixture, getTimeFromNow} from './fixtures';
import {startServer} from './renderWithProviders';

/** Builds an open draw that costs 10 coins and that the viewer has not entered. */
export function buildDraw(overrides) {
  return buildFixture('DrawResponse', {
    prize: 'Two season passes',
    eventTitle: 'Rooftop Jazz Night',
    entryCost: 10,
    maxEntriesPerUser: 5,
    closesAt: getTimeFromNow(30),
    timeZone: 'UTC',
    status: 'open',
    isEventPublished: true,
    totalEntries: 246,
    seedHash: 'ab'.repeat(32),
    ...overrides,
  });
}

export function buildWonDraw(overrides) {
  return buildDraw({
    status: 'drawn',
    winningNumber: 96,
    viewer: {entryCount: 1, isWinner: true},
    redemption: {code: 'K7QM-4XPD', instructions: 'Ask at the bar.'},
    ...overrides,
  });
}

/** Starts the in-memory server for calls to `enterDraw` without a screen. */
export function startEntryServer(response) {
  configureApiClient({tokenStorage: {load: async () => null}});
  return startServer({enterDraw: response});
}
