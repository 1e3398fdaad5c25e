import { distanceM, formatMetres, formatPosition } from '@pigeon-race/rules';
import { Card, Fact, PinMap, SectionTitle } from '../../../components';
import { useResource } from '../../../store/useResource';
import { colors } from '../../../theme/theme';
import { me } from '../../accounts/accountsSlice';

/** Once a bird is entered, the loft that counts is the one on its `entry`. */
export const FlightCard = ({ race: { liberation }, entry }) => {
  const { data: user } = useResource(me);
  const loft = entry?.loft ?? user?.loft;
  const pins = [
    { id: 'liberation', label: 'Liberation', color: colors.info, ...liberation },
    loft && { id: 'loft', label: 'My loft', color: colors.accent, ...loft },
  ].filter(Boolean);

  return (
    <>
      <SectionTitle title="Liberation point" />
      <Card>
        <PinMap pins={pins} />
        <Fact label="Position" value={formatPosition(liberation)} />
        {loft && <Fact label="To my loft" value={formatMetres(distanceM(liberation, loft))} />}
      </Card>
    </>
  );
};
