import {apiClient} from './apiClient';

export async function acquireOrganizerRole() {
  const {data} = await apiClient.post('/me/organizer-role');
  return data;
}

export async function fetchDataExport() {
  const {data} = await apiClient.get('/me/export');
  return data;
}

export async function requestAccountDeletion() {
  await apiClient.post('/me/deletion-request');
}
