import { formatPosition, howFarAndWhichWay, readCoordinates } from '@pigeon-race/rules';
import { colors } from '../../theme/theme';
import { Button } from '../Button';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import { PinMap } from '../PinMap';
import { Text } from '../Text';
import { useField } from './fields';
import { Input } from './Input';
import { useLocate } from './useLocate';

const isOnEarth = ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/**
 * Typed, picked on the map or taken from GPS. Its value is a position until it is typed over. It
 * says where that lies from `reference`, a { position, name }, so that a wrong hemisphere shows.
 */
export const PositionField = ({
  form,
  name,
  label,
  pinLabel,
  editable = true,
  hint,
  reference,
}) => {
  const { ref, value, onChange, onBlur, error } = useField(form, name);
  const { locate, locating, notice } = useLocate(onChange);

  const typed = typeof value === 'string';
  const position = typed ? readCoordinates(value).value : value;
  const pins =
    position && isOnEarth(position)
      ? [{ id: name, label: pinLabel, color: colors.accent, ...position }]
      : [];
  const offset = pins[0] && reference?.position && howFarAndWhichWay(reference.position, position);

  return (
    <Stack>
      <Input
        ref={ref}
        label={label}
        icon="map-marker-outline"
        placeholder="Latitude, longitude"
        hint={hint ?? 'Type or paste it, like 13.0827, 80.2707.'}
        autoCorrect={false}
        editable={editable}
        value={typed || !value ? (value ?? '') : formatPosition(value)}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error}
      />
      {Boolean(offset) && (
        <Text variant="strong" aria-live="polite">{`${offset} of ${reference.name}`}</Text>
      )}
      <PinMap pins={pins} height={96} onPick={editable ? onChange : undefined} />
      {editable && (
        <Button
          kind="secondary"
          icon="crosshairs-gps"
          title="Use where I am now"
          busy={locating}
          onPress={locate}
        />
      )}
      {notice && <Notice {...notice} />}
    </Stack>
  );
};
