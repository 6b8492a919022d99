import { useSelector } from 'react-redux';
import { selectDiscoPalette, selectMoodPalette, selectStrobePalette } from '../store/selectors';

const PALETTE_SELECTORS = {
  disco: selectDiscoPalette,
  strobe: selectStrobePalette,
  mood: selectMoodPalette,
};

/** Returns the HSV colors that `mode` draws from. */
export default function useModePalette(mode) {
  return useSelector(PALETTE_SELECTORS[mode]);
}
