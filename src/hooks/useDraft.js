import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { setDraft } from '../application/store/slices/drafts.js';

/** Like useState for a JSON value, but stored on the device under `name`. */
export const useDraft = name => {
  const dispatch = useDispatch();
  return [
    useSelector(state => state.drafts[name]),
    useCallback(value => dispatch(setDraft({ name, value })), [dispatch, name]),
  ];
};
