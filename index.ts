// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';

import { App } from '@app/index';
import { registerApp } from '@platform/native/registerApp';

registerApp(App);
