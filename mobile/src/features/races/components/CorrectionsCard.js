import { Card, Notice, SectionTitle } from '../../../components';
import { earlierCorrectionsText } from '../raceText';
import { CorrectionText } from './CorrectionText';
import { FirstFew } from './FirstFew';

export const CorrectionsCard = ({ race }) =>
  race.corrections.length > 0 && (
    <>
      <SectionTitle title="Corrections" />
      <FirstFew items={[...race.corrections].reverse()} noun="correction">
        {(correction, index) => (
          <Card key={index}>
            <CorrectionText correction={correction} />
          </Card>
        )}
      </FirstFew>
      <Notice tone="info" message={earlierCorrectionsText(race)} />
    </>
  );
