import type { TokenStore } from '@/services/device/token-store';
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'dayleaf.dev.token';

export const storageTokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
