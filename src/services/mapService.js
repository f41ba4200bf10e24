import {apiClient} from './apiClient';

/** Resolve `{items, isTruncated}` for the bounds and filters in `params`. */
export async function fetchEventPins(params, signal) {
  const {data} = await apiClient.get('/events/pins', {params, signal});
  return data;
}
