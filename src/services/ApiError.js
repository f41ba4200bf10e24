/** A failed API call. `message` is written for the user; `code` is stable. */
export class ApiError extends Error {
  constructor({code, message, fieldErrors, status}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.status = status;
  }
}

export function convertToApiError(axiosError) {
  const {response} = axiosError;
  if (response?.data?.code) {
    return new ApiError({...response.data, status: response.status});
  }
  if (response) {
    return new ApiError({
      code: 'server_error',
      message: 'Something went wrong on our side. Please try again.',
      status: response.status,
    });
  }
  if (['ECONNABORTED', 'ETIMEDOUT'].includes(axiosError.code)) {
    return new ApiError({
      code: 'timeout',
      message: 'That took too long. Check your connection and try again.',
    });
  }
  return new ApiError({
    code: 'offline',
    message: 'We can’t reach Hereabouts. Check your connection and try again.',
  });
}

/** Return text for the user; an unexpected error's message is technical. */
export function getErrorMessage(error) {
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Please try again.';
}

/** True when the request got no response. */
export function isConnectionError(error) {
  return ['offline', 'timeout'].includes(error.code);
}
