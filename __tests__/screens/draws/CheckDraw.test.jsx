import {screen} from '@testing-library/react-native';
import vectors from '../../../server/tests/draws/verification_vectors.json';
import {enterDraw} from '../../../src/services/drawReceipts';
import {pressControl} from '../../support/controls';
import {buildDraw, startEntryServer} from '../../support/drawFixtures';
import {buildUser} from '../../support/fixtures';
import {renderScreen} from '../../support/renderScreen';

const {id, seed, seedHash, totalEntries, winningNumber} = vectors[2];
const user = buildUser();

function storeReceipt(receiptSeedHash) {
  startEntryServer({
    drawId: id,
    seedHash: receiptSeedHash,
    firstNumber: 1,
    count: 1,
  });
  return enterDraw(user.id, id, {count: 1});
}

function renderCheck(overrides) {
  const draw = buildDraw({
    ...{id, seed, seedHash, totalEntries, winningNumber, status: 'drawn'},
    ...overrides,
  });
  renderScreen('CheckDraw', {
    params: {drawId: id},
    user,
    responses: {getDraw: draw},
  });
}

test('confirms a result that matches the seed hash stored at entry', async () => {
  await storeReceipt(seedHash);
  renderCheck();

  expect(await screen.findByText('The result checks out')).toBeOnTheScreen();
  expect(screen.getByText('The secret didn’t change')).toBeOnTheScreen();
});

test('says so when the phone stored no seed hash', async () => {
  renderCheck();

  expect(
    await screen.findByText('No saved fingerprint on this phone'),
  ).toBeOnTheScreen();
});

test('warns when the seed differs from the one committed to at entry', async () => {
  await storeReceipt(vectors[0].seedHash);
  renderCheck();

  expect(await screen.findByText('The secret has changed')).toBeOnTheScreen();
  expect(screen.getByText('The result doesn’t check out')).toBeOnTheScreen();
});

test('shows both numbers when the announced one is not the computed one', async () => {
  renderCheck({winningNumber: 7});

  expect(
    await screen.findByText(/worked out 96, but the draw announced 7/),
  ).toBeOnTheScreen();
});

test('shows the inputs of the calculation on request', async () => {
  renderCheck();

  await pressControl('The calculation');

  expect(screen.getByText(seed)).toBeOnTheScreen();
  expect(screen.getByText(`${id}:412:0`)).toBeOnTheScreen();
});
