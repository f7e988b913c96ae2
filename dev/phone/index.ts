import 'react-native-get-random-values';

import { registerApp } from '@platform/native/registerApp';

import { DevApp } from './DevApp';

registerApp(DevApp);
