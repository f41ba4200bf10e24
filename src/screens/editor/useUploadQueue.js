import {useEffect, useState} from 'react';
import {useImageUpload} from '../../hooks/useImageUpload';

/** Upload picked images one at a time, so that they keep the picked order. */
export function useUploadQueue(onUploaded) {
  const [images, setImages] = useState([]);
  const [currentImage] = images;

  const upload = useImageUpload({
    onSuccess: media => {
      onUploaded(media);
      setImages(queue => queue.slice(1));
    },
  });
  const {uploadImage} = upload;

  useEffect(() => {
    if (currentImage) {
      uploadImage(currentImage);
    }
  }, [currentImage, uploadImage]);

  function removeImage(image) {
    if (image === currentImage) {
      upload.cancel();
    }
    setImages(queue => queue.filter(queuedImage => queuedImage !== image));
  }

  return {
    images,
    upload,
    // Copies keep two picks of one photo distinct.
    addImages: pickedImages =>
      setImages(queue => [
        ...queue,
        ...pickedImages.map(image => ({...image})),
      ]),
    removeImage,
  };
}
