import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackParamList } from './routes';

export const Stack = createNativeStackNavigator<StackParamList>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};

export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};
