import {Image} from 'react-native';

function selectFiles(limit) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: limit > 1,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files].slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function readImage(file) {
  const uri = URL.createObjectURL(file);
  return new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({uri, width, height, file}),
      () => reject(new Error(`File ${file.name} is not a decodable image`)),
    ),
  );
}

async function pickFromLibrary({limit}) {
  const files = await selectFiles(limit);
  return Promise.all(files.map(readImage));
}

export const browserImagePicker = {
  pickFromLibrary,
  takePhoto: () => pickFromLibrary({limit: 1}),
};
