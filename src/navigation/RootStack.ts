import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams } from './types';

export const RootStack = createNativeStackNavigator<RootStackParams>();
