import { Children } from 'react';
import { View } from 'react-native';

export const Picker = ({ children, onValueChange, testID }) => {
  const items = Children.map(children, (item) => item.props);
  const choose = (text) => {
    const index = items.findIndex(({ label }) => label === text);
    if (index < 0) throw new Error(`No "${text}" among ${items.map(({ label }) => label)}`);
    onValueChange(items[index].value, index);
  };
  return <View testID={testID} choose={choose} />;
};

Picker.Item = () => null;
