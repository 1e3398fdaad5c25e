import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Dialog,
  FieldBox,
  FieldFrame,
  Icon,
  Row,
  Text,
  Touchable,
  useField,
} from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import { SWATCHES } from '../categoryColours';
import { ColourDot } from './ColourDot';

const Swatch = ({ label, value, checked, onPress }) => (
  <Touchable
    role="radio"
    label={label}
    aria-checked={checked}
    onPress={onPress}
    style={[styles.swatch, checked && styles.checked]}
  >
    <ColourDot colour={value} />
    <Text style={styles.name}>{label}</Text>
    {checked && <Icon name="check" size={18} tone="accent" />}
  </Touchable>
);

export const ColourField = ({ form, name }) => {
  const { value, onChange, error } = useField(form, name);
  const [choosing, setChoosing] = useState(false);
  const chosen = SWATCHES.find((swatch) => swatch.value === value.toUpperCase());
  const colourName = chosen?.label ?? value;
  const choose = (colour) => {
    onChange(colour);
    setChoosing(false);
  };

  return (
    <FieldFrame label="Colour" error={error}>
      <Touchable label={`Colour: ${colourName}`} onPress={() => setChoosing(true)}>
        <FieldBox error={error}>
          <ColourDot colour={value} />
          <Text style={styles.name}>{colourName}</Text>
          <Icon name="chevron-down" />
        </FieldBox>
      </Touchable>
      {choosing && (
        <Dialog title="Category colour" onClose={() => setChoosing(false)}>
          <Row wrap gap="sm" role="radiogroup" aria-label="Colour">
            {SWATCHES.map((swatch) => (
              <Swatch
                key={swatch.value}
                {...swatch}
                checked={swatch === chosen}
                onPress={() => choose(swatch.value)}
              />
            ))}
          </Row>
        </Dialog>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  swatch: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  name: { flex: 1 },
});
