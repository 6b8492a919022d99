import { Buffer } from 'buffer';
import { useState } from 'react';
import { readColorPoints } from '../utils/imageColors';
import useServices from './useServices';

/**
 * Opens the photo picker and calls `onImage({ uri, colorPoints })` if the photo has a color.
 * `status` is 'idle', 'picking', 'extracting', 'unreadable' or 'transparent'.
 */
export default function useImagePicker(onImage) {
  const { photoLibrary } = useServices();
  const [status, setStatus] = useState('idle');

  /** Resolves with the final status. */
  async function readPickedImage() {
    const pngBytes = await photoLibrary.pickImage({ onPicked: () => setStatus('extracting') });
    if (pngBytes === null) return 'idle';

    const colorPoints = readColorPoints(pngBytes);
    if (colorPoints.length === 0) return 'transparent';

    const uri = `data:image/png;base64,${Buffer.from(pngBytes).toString('base64')}`;
    onImage({ uri, colorPoints });
    return 'idle';
  }

  async function pickImage() {
    setStatus('picking');
    setStatus(await readPickedImage().catch(() => 'unreadable'));
  }

  return { status, isBusy: status === 'picking' || status === 'extracting', pickImage };
}
