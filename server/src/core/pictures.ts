import { imageSize } from 'image-size';

import { Problem } from '@berlina/domain/core/problem';

/** What the bytes really are, whatever their sender called them. */
export function pictureTypeOf(bytes: unknown): 'image/jpeg' | 'image/png' {
  try {
    const { type } = imageSize(bytes as Buffer);
    if (type === 'jpg') return 'image/jpeg';
    if (type === 'png') return 'image/png';
  } catch {
    // Not a picture at all, which gets the same answer as one of another kind.
  }
  throw new Problem('not_a_picture');
}
