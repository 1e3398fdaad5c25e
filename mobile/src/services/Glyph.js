import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

export const Glyph = (iconProps) => <MaterialDesignIcons aria-hidden {...iconProps} />;
