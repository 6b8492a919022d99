import { useDispatch, useSelector } from 'react-redux';
import { updateDiscoSettings } from '../store/slices/settingsSlices';

/** Returns `[value, setValue]` for one field of DiscoSettings. */
export default function useDiscoSetting(fieldName) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.discoSettings[fieldName]);
  return [value, (nextValue) => dispatch(updateDiscoSettings({ [fieldName]: nextValue }))];
}
