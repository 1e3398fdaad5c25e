import { ringSearchKey } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { Card, Fact, ListCard, SectionTitle } from '../../../components';
import { capitalise } from '../../../utils/words';

const findByRing = (birds, ring) => {
  const key = ringSearchKey(ring);
  const alike = birds.filter((bird) => ringSearchKey(bird.ring) === key);
  return alike.find((bird) => bird.ring === ring) ?? alike[0];
};

const Parent = ({ label, icon, ring, birds }) => {
  const navigation = useNavigation();
  const inLoft = ring ? findByRing(birds, ring) : undefined;
  return (
    <ListCard
      icon={icon}
      title={ring ?? 'Not recorded'}
      subtitle={ring && !inLoft ? `${label}, not in your loft` : label}
      onPress={inLoft && (() => navigation.push('Bird', { birdId: inLoft.id }))}
    />
  );
};

export const BirdProfile = ({ bird, birds }) => (
  <>
    <Card>
      <Fact label="Colour" value={bird.colour} />
      <Fact label="Sex" value={capitalise(bird.sex)} />
      <Fact label="Year of birth" value={bird.birthYear} />
    </Card>
    <SectionTitle title="Parents" />
    <Parent label="Sire" icon="gender-male" ring={bird.sireRing} birds={birds} />
    <Parent label="Dam" icon="gender-female" ring={bird.damRing} birds={birds} />
  </>
);
