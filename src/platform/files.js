import {CachesDirectoryPath, writeFile} from 'react-native-fs';

export const files = {
  /** Write `text` as UTF-8 where the share sheet can read it. */
  async writeCacheFile(name, text) {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, text, 'utf8');
    return path;
  },
};
