import { createStore, del, get, set } from 'idb-keyval';

import { PHOTO_QUALITY, type Photos, shrunkSize } from '@/device/files';

import { chooseFile } from './choose-file';

const kept = createStore('berlina-photos', 'photos');

export const photos: Photos = {
  choose: async () => {
    const file = await chooseFile('image/*');
    return file && URL.createObjectURL(file);
  },
  keep: async (uri) => {
    const picture = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = shrunkSize(picture);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);

    const name = `${crypto.randomUUID()}.jpg`;
    await set(name, await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }), kept);
    return name;
  },
  uriOf: async (name) => {
    const photo = await get<Blob>(name, kept);
    return photo ? URL.createObjectURL(photo) : null;
  },
  bytesOf: async (name) => (await get<Blob>(name, kept))?.arrayBuffer() ?? null,
  remove: (name) => del(name, kept),
};
