import {CanceledError} from 'axios';
import {apiClient} from '../../src/services/apiClient';
import {STALL_TIMEOUT_MS, uploadImage} from '../../src/services/mediaService';
import {configureTokenStore} from '../../src/services/tokenStore';

const IMAGE = {file: 'photo bytes'};

/** Starts an upload whose progress and response the test controls. */
async function startUpload(options) {
  const upload = {};
  apiClient.defaults.adapter = config =>
    new Promise((resolve, reject) => {
      upload.config = config;
      upload.respond = data => resolve({data, status: 201, config});
      config.signal.addEventListener('abort', () =>
        reject(new CanceledError()),
      );
    });
  upload.outcome = uploadImage(IMAGE, options).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

beforeEach(() => {
  jest.useFakeTimers();
  configureTokenStore({load: async () => null});
});

afterEach(() => jest.useRealTimers());

test('a slow upload that keeps progressing completes', async () => {
  const onProgress = jest.fn();
  const upload = await startUpload({onProgress});

  for (const progress of [0.25, 0.5, 1]) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    upload.config.onUploadProgress({progress});
  }
  upload.respond({url: 'photo-url'});

  expect(await upload.outcome).toEqual({url: 'photo-url'});
  expect(upload.config.timeout).toBe(0);
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [1]]);
});

test('an upload whose progress stalls times out', async () => {
  const upload = await startUpload();
  upload.config.onUploadProgress({progress: 0.5});

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await upload.outcome).toMatchObject({code: 'timeout'});
});

test('aborting the signal cancels the request without a timeout error', async () => {
  const controller = new AbortController();
  const upload = await startUpload({signal: controller.signal});

  controller.abort();

  expect(await upload.outcome).toBeInstanceOf(CanceledError);
});

test('the request is multipart, which Android requires for a form', async () => {
  const upload = await startUpload();

  expect(upload.config.headers.getContentType()).toBe('multipart/form-data');
});
