import { useSelector } from 'react-redux';

import {
  selectChosenLanguage,
  selectScreenFormatter,
  selectSmsFormatter,
  selectUserCountry,
} from '../application/store/selectors/locale.js';

export const useChosenLanguage = () => useSelector(selectChosenLanguage);
export const useUserCountry = () => useSelector(selectUserCountry);
export const useScreenFormatter = () => useSelector(selectScreenFormatter);
export const useSmsFormatter = () => useSelector(selectSmsFormatter);
