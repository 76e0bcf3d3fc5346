import { Platform } from 'react-native';

// The development entry point. The branches load on demand, because each imports modules that
// exist only on its own platform.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./preview/start-preview');
else require('./start-on-device');
