import {apiClient} from './apiClient';

export async function fetchChallenges({signal}) {
  const {data} = await apiClient.get('/challenges', {signal});
  return data;
}

export async function claimChallenge(challengeId) {
  const {data} = await apiClient.post(`/challenges/${challengeId}/claim`);
  return data;
}

export async function reportAppShare() {
  const {data} = await apiClient.post('/me/app-shares');
  return data;
}

export async function fetchCoinTransactions({cursor, signal}) {
  const {data} = await apiClient.get('/me/coin-transactions', {
    params: {cursor},
    signal,
  });
  return data;
}
