import {useUpdateProfile} from '../../../hooks/useAccount';
import {useImageUpload} from '../../../hooks/useImageUpload';
import {getErrorMessage} from '../../../services/ApiError';

/** Upload an image and then make it the profile photo, so a failure keeps the old one. */
export function useSavePhoto() {
  const update = useUpdateProfile({
    successMessage: 'Photo updated.',
    isErrorInline: true,
  });
  const upload = useImageUpload({
    onSuccess: ({url}) => update.mutate({photoUrl: url}),
  });

  return {
    savePhoto: image => {
      update.reset();
      upload.uploadImage(image);
    },
    isSaving: upload.status === 'uploading' || update.isPending,
    isSaved: update.isSuccess,
    progress: upload.progress,
    errorMessage: update.isError
      ? getErrorMessage(update.error)
      : upload.errorMessage,
    canRetry: update.isError || upload.canRetry,
  };
}
