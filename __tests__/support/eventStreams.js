import {act, waitFor} from '@testing-library/react-native';

import {openSources} from './FakeEventSource';

/** Returns the open streams whose URL contains `path`. */
export function getOpenStreams(path = '') {
  return [...openSources].filter(source => source.url.includes(path));
}

/** Waits for a stream on `path`, then delivers `event` ({type, data, ...}). */
export async function emitStreamEvent(path, {data, ...event}) {
  await waitFor(() => expect(getOpenStreams(path)).not.toHaveLength(0));
  await act(async () => {
    getOpenStreams(path).forEach(source =>
      source.dispatch({type: 'message', ...event, data: JSON.stringify(data)}),
    );
  });
}
