import './support/installNativeModules';
import { File, Paths } from 'expo-file-system';
import { photoLibrary } from '../photoLibrary';
import { expoModules } from './support/nativeExpoModules';

const { launchImageLibraryAsync } = expoModules.ExponentImagePicker;

const photoFile = new File(Paths.cache, 'photo.heic');
const thumbnailFile = new File(Paths.cache, 'thumbnail.png');
const onPicked = jest.fn();

const nativeImage = {
  saveAsync: jest.fn(async () => {
    thumbnailFile.write(Uint8Array.of(137, 80, 78, 71));
    return { uri: thumbnailFile.uri };
  }),
  release: jest.fn(),
};

const nativeContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(async () => nativeImage),
  release: jest.fn(),
};

expoModules.ExpoImageManipulator.manipulate.mockReturnValue(nativeContext);
launchImageLibraryAsync.mockImplementation(async () => {
  photoFile.write('photo');
  return { canceled: false, assets: [{ uri: photoFile.uri }] };
});

describe('a readable photo', () => {
  it('is saved as a 64×64 PNG', async () => {
    await photoLibrary.pickImage({ onPicked });

    expect(nativeContext.resize).toHaveBeenCalledWith({ width: 64, height: 64 });
    expect(nativeImage.saveAsync).toHaveBeenCalledWith({ format: 'png' });
  });

  it("resolves with the PNG's bytes", async () => {
    const bytes = await photoLibrary.pickImage({ onPicked });

    expect([...bytes]).toEqual([137, 80, 78, 71]);
  });

  it('calls onPicked', async () => {
    await photoLibrary.pickImage({ onPicked });

    expect(onPicked).toHaveBeenCalledTimes(1);
  });

  it('leaves no temporary file', async () => {
    await photoLibrary.pickImage({ onPicked });

    expect(Paths.cache.list()).toEqual([]);
  });

  it('leaves no native image in memory', async () => {
    await photoLibrary.pickImage({ onPicked });

    expect(nativeContext.release).toHaveBeenCalledTimes(1);
    expect(nativeImage.release).toHaveBeenCalledTimes(1);
  });
});

describe('an unreadable photo', () => {
  beforeEach(() => nativeContext.renderAsync.mockRejectedValueOnce(new Error('Corrupt image')));

  it('rejects', async () => {
    await expect(photoLibrary.pickImage({ onPicked })).rejects.toThrow('Corrupt image');
  });

  it('leaves no temporary file', async () => {
    await Promise.allSettled([photoLibrary.pickImage({ onPicked })]);

    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('a cancelled picker', () => {
  beforeEach(() => launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null }));

  it('resolves with null', async () => {
    expect(await photoLibrary.pickImage({ onPicked })).toBeNull();
  });

  it('does not call onPicked', async () => {
    await photoLibrary.pickImage({ onPicked });

    expect(onPicked).not.toHaveBeenCalled();
  });
});
