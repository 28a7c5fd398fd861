import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const DATABASE_NAME = 'stillwell';

export const createStorage = () => {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
  };
};
