import {apiClient} from './apiClient';
import {ApiError} from './ApiError';

export const STALL_TIMEOUT_MS = 15000;

/**
 * Upload a picked image. It times out when progress stalls, not on total
 * time, so a large photo on a slow connection still completes.
 *
 * @param {{file: object, edits?: object}} image `edits` holds the `rotation`,
 *   `crop` and `colorMatrix` that the server applies.
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
 * @returns {Promise<import('./apiTypes').MediaUrls>}
 */
export async function uploadImage({file, edits}, {onProgress, signal} = {}) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }

  function handleProgress({progress = 0}) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    onProgress?.(progress);
  }

  try {
    const {data} = await apiClient.postForm('/media', buildForm(file, edits), {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: handleProgress,
    });
    return data;
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal?.aborted;
    throw hasStalled ? createStallError() : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

function buildForm(file, edits) {
  const form = new FormData();
  form.append('file', file);
  if (edits) {
    form.append('edits', JSON.stringify(edits));
  }
  return form;
}

function createStallError() {
  return new ApiError({
    code: 'timeout',
    message: 'The upload stalled. Check your connection and try again.',
  });
}
