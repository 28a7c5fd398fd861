import { useSelector } from 'react-redux';

import {
  selectChosenLanguage,
  selectDeviceCountry,
  selectScreenFormatter,
  selectSmsFormatter,
} from '../application/store/selectors/locale.js';

export const useChosenLanguage = () => useSelector(selectChosenLanguage);
export const useDeviceCountry = () => useSelector(selectDeviceCountry);
export const useScreenFormatter = () => useSelector(selectScreenFormatter);
export const useSmsFormatter = () => useSelector(selectSmsFormatter);
