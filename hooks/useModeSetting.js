import { useDispatch, useSelector } from 'react-redux';
import {
  updateDiscoSettings,
  updateMoodSettings,
  updateStrobeSettings,
} from '../store/slices/settingsSlices';

const UPDATE_ACTIONS = {
  disco: updateDiscoSettings,
  strobe: updateStrobeSettings,
  mood: updateMoodSettings,
};

/** Returns `[value, setValue]` for one field, so that a drag renders only the control's own card. */
export default function useModeSetting(mode, fieldName) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state[`${mode}Settings`][fieldName]);
  return [value, (nextValue) => dispatch(UPDATE_ACTIONS[mode]({ [fieldName]: nextValue }))];
}
