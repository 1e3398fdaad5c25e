import { StyleSheet } from 'react-native';

/** A style for each token of a scale, made once and not at every draw. */
export const stylesOf = (scale, property) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(scale).map(([name, value]) => [name, { [property]: value }])),
  );
