import { Children } from 'react';
import { View } from 'react-native';

/** `choices` holds, by label, what choosing each item does. */
export const Picker = ({ children, onValueChange, testID }) => {
  const choices = Children.toArray(children).map(({ props }, index) => [
    props.label,
    () => onValueChange(props.value, index),
  ]);
  return <View testID={testID} choices={Object.fromEntries(choices)} />;
};

Picker.Item = () => null;
