import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { PHOTO_QUALITY, type Photos, shrunkSize } from '../files';
import { newId } from './new-id';

// Not the cache, which the system empties. On iOS this folder moves with each update, so only names are stored.
const folder = (): Directory => new Directory(Paths.document, 'receipts');

function keptPhoto(name: string): File | null {
  const photo = new File(folder(), name);
  return photo.exists ? photo : null;
}

async function shrink(uri: string): Promise<File> {
  const picture = ImageManipulator.manipulate(uri);
  const whole = await picture.renderAsync();
  const shrunk = await picture.resize(shrunkSize(whole)).renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  // Tens of megabytes that the garbage collector doesn't see.
  for (const bitmap of [picture, whole, shrunk]) bitmap.release();
  return new File(saved.uri);
}

export const photos: Photos = {
  // The system's picker needs no permission.
  choose: async () => (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri ?? null,
  keep: async (uri) => {
    const name = `${newId()}.jpg`;
    const photo = await shrink(uri);
    folder().create({ idempotent: true });
    await photo.move(new File(folder(), name));
    return name;
  },
  uriOf: async (name) => keptPhoto(name)?.uri ?? null,
  bytesOf: async (name) => keptPhoto(name)?.arrayBuffer() ?? null,
  remove: async (name) => keptPhoto(name)?.delete(),
};
