import { StyleSheet } from 'react-native';

export const SHADOWS = StyleSheet.create({
  resting: { boxShadow: '0 2px 8px rgba(60, 44, 20, 0.07)' },
  floating: { boxShadow: '0 6px 20px rgba(30, 22, 10, 0.16)' },
});
