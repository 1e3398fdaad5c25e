import { categoryStartAt, formatCount } from '@pigeon-race/rules';
import { Card, Fact, Row, SectionTitle, Stack, Text } from '../../../components';
import { formatDayAndTime } from '../../../utils/times';
import { countOf } from '../../../utils/words';
import { ColourDot } from './ColourDot';

const PLACES_SHOWN = 20;

const describeLadder = (ladder) => {
  const shown = ladder.slice(0, PLACES_SHOWN).join(', ');
  return ladder.length > PLACES_SHOWN ? `${shown} … (${countOf(ladder.length, 'place')})` : shown;
};

export const CategoryList = ({ race }) => (
  <>
    <SectionTitle title="Categories" />
    {race.categories.map((category) => (
      <Card key={category.id}>
        <Row gap="sm">
          <ColourDot colour={category.colour} />
          <Stack grow>
            <Text variant="heading">{category.name}</Text>
          </Stack>
        </Row>
        {category.startOffsetMin > 0 && (
          <Fact label="Start" value={formatDayAndTime(categoryStartAt(race, category))} />
        )}
        <Fact
          label="Entered"
          value={`${formatCount(category.entryCount)} of ${formatCount(category.maxTotal)}`}
        />
        <Fact label="Per member" value={`Up to ${countOf(category.maxPerMember, 'bird')}`} />
        <Fact label="Points" value={describeLadder(category.pointsLadder)} />
      </Card>
    ))}
  </>
);
