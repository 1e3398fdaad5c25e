import { formatCount, formatPosition, formatVelocity } from '@pigeon-race/rules';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { printFontFamily } from '../../../services/pdf';
import { fonts, paper } from '../../../theme/theme';
import { formatInstant } from '../../../utils/times';
import { countOf } from '../../../utils/words';
import { basketingText } from '../../races/raceText';
import { flightText, smallPrint } from '../certificateText';
import { madeText, standingText } from '../documentText';
import { PAGE } from '../pdf/openPdf';
import { CertificateArt } from './CertificateArt';

/** A4 at 300 dots an inch. */
export const PRINT_PIXELS = { width: 2480, height: 3508 };

// Android photographs a view at its size on screen, so the view is as large as the print.
const pt = (points) => (points * PRINT_PIXELS.width) / PAGE.width / PixelRatio.get();

/** Text of up to `fits` letters has its full `size`. Longer text shrinks to cover the same area. */
const Line = ({ size, fits = Infinity, font = 'regular', tone = 'ink', children }) => {
  const fontSize = pt(size * Math.min(1, Math.sqrt(fits / children.length)));
  const type = { fontFamily: printFontFamily(fonts[font]), fontSize, lineHeight: fontSize * 1.4 };
  return (
    <Text allowFontScaling={false} style={[styles.line, type, { color: paper[tone] }]}>
      {children}
    </Text>
  );
};

const Figure = ({ label, value }) => (
  <View style={styles.figure}>
    <Line size={10} tone="muted">
      {label}
    </Line>
    <Line size={16} font="semiBold">
      {value}
    </Line>
  </View>
);

export const Certificate = ({ ref, award }) => {
  const { race, table, winner } = award;
  const deadHeat = table.items.length > 1;
  const standing = standingText(race, [table]);
  const remarks = smallPrint(race, winner);
  return (
    <View ref={ref} collapsable={false} testID="certificate" style={styles.page}>
      <CertificateArt
        width={pt(PAGE.width)}
        height={pt(PAGE.height)}
        colour={table.category.colour}
      />
      <View style={styles.words}>
        <View>
          <Line size={17} fits={36} font="medium">
            {race.clubName}
          </Line>
          <Line size={40} font="bold">
            {deadHeat ? 'Joint First Place' : 'First Place'}
          </Line>
        </View>
        <View style={styles.owner}>
          <Line size={12} tone="muted">
            This certificate is awarded to
          </Line>
          <Line size={34} fits={20} font="semiBold">
            {winner.ownerName}
          </Line>
          <Line size={12} tone="muted">
            whose bird
          </Line>
          <Line size={22} font="semiBold">
            {winner.ring}
          </Line>
        </View>
        <View>
          <Line size={12} tone="muted">
            {deadHeat ? 'was joint winner of' : 'was the winner of'}
          </Line>
          <Line size={22} fits={22} font="semiBold">
            {race.name}
          </Line>
          <Line size={16} fits={44} font="medium" tone="darkGold">
            {table.category.name}
          </Line>
        </View>
        <View style={styles.figures}>
          <Figure label="Position" value={deadHeat ? '1st, dead heat' : '1st'} />
          <Figure label="Velocity" value={`${formatVelocity(winner.velocityMpm)} m/min`} />
          <Figure label="Distance" value={`${formatCount(winner.distanceM)} m`} />
        </View>
        <View>
          <Line
            size={10.5}
          >{`Liberated ${formatInstant(winner.flight.startAt)}, at ${formatPosition(race.liberation)}`}</Line>
          <Line size={10.5}>{flightText(winner.flight)}</Line>
          <Line
            size={10.5}
          >{`${countOf(table.entered, 'bird')} entered, ${formatCount(table.clocked)} clocked · ${basketingText(race)}`}</Line>
        </View>
        <View>
          {standing && (
            <Line size={12} fits={70} font="bold">
              {standing}
            </Line>
          )}
          {remarks !== '' && (
            <Line size={9} fits={300}>
              {remarks}
            </Line>
          )}
          <Line size={8} tone="muted">
            {madeText(award)}
          </Line>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { width: pt(PAGE.width), height: pt(PAGE.height), backgroundColor: paper.ground },
  words: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: pt(204),
    paddingBottom: pt(56),
    paddingHorizontal: pt(64),
  },
  owner: { gap: pt(3) },
  line: { textAlign: 'center' },
  figures: {
    flexDirection: 'row',
    paddingVertical: pt(8),
    borderTopWidth: pt(1),
    borderBottomWidth: pt(1),
    borderColor: paper.gold,
  },
  figure: { flex: 1 },
});
