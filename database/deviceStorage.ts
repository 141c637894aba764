import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './RecordStorage';

export const deviceStorage: KeyValueStorage = AsyncStorage;
