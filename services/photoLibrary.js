/**
 * One photo as a small PNG. The system picker runs outside the app and hands over a copy of the
 * chosen photo, so it needs no permission.
 */
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const THUMBNAIL_SIZE = { width: 64, height: 64 };

function deleteTemporaryFile(uri) {
  try {
    new File(uri).delete();
  } catch {
    // The file is in the cache directory, which the system purges.
  }
}

async function saveThumbnail(photoUri) {
  const context = ImageManipulator.manipulate(photoUri);
  let image;
  try {
    image = await context.resize(THUMBNAIL_SIZE).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    return uri;
  } finally {
    image?.release();
    context.release();
  }
}

/** Resolves with PNG bytes, or with null if the user cancels. Rejects for an unreadable photo. */
async function pickImage({ onPicked }) {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (canceled) return null;
  onPicked();

  const photoUri = assets[0].uri;
  const thumbnailUri = await saveThumbnail(photoUri).finally(() => deleteTemporaryFile(photoUri));
  return new File(thumbnailUri).bytes().finally(() => deleteTemporaryFile(thumbnailUri));
}

export const photoLibrary = { pickImage };
