import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Creates one static style for each combination of arguments, which must be few. react-native-web
 * compiles a static style once, and an inline style for each element in each render.
 */
export function memoizeStyle<Arguments extends unknown[]>(
  createStyle: (...styleArguments: Arguments) => TextStyle,
): (...styleArguments: Arguments) => TextStyle {
  return weakMapMemoize(
    (...styleArguments: Arguments) =>
      StyleSheet.create({ style: createStyle(...styleArguments) }).style,
  );
}
