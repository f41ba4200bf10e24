import {useCallback, useEffect, useRef, useState} from 'react';
import {getErrorMessage} from '../services/ApiError';
import {uploadImage} from '../services/mediaService';
import {useApiMutation} from './useApiMutation';

// The server refuses these files for their content, so a retry cannot succeed.
const REFUSED_IMAGE_STATUSES = [413, 422];

/**
 * Upload one picked image at a time. A new upload, `cancel` and unmounting
 * abort the one in progress. `status` is 'idle', 'uploading', 'success' or
 * 'error', and `progress` runs from 0 to 1.
 *
 * @param {{onSuccess?: (media: import('../services/apiTypes').MediaUrls) => void}} [options]
 */
export function useImageUpload({onSuccess} = {}) {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);

  const {mutate, reset, status, error, variables} = useApiMutation({
    mutationFn: ({image, signal}) =>
      uploadImage(image, {signal, onProgress: setProgress}),
    offlineMessage: 'Connect to upload a photo.',
    isErrorInline: true,
    onSuccess: media => onSuccess?.(media),
  });

  const startUpload = useCallback(
    image => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setProgress(0);
      mutate({image, signal: controllerRef.current.signal});
    },
    [mutate],
  );

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    reset();
  }, [reset]);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    status: status === 'pending' ? 'uploading' : status,
    progress,
    errorMessage: error ? getErrorMessage(error) : null,
    canRetry: Boolean(error) && !REFUSED_IMAGE_STATUSES.includes(error.status),
    uploadImage: startUpload,
    retry: () => startUpload(variables.image),
    cancel,
  };
}
