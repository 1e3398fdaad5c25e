import { PdfFrame } from '../components/PdfFrame';
import { makeBasketingSheet } from '../makeDocuments';
import { useDocument } from '../useDocument';

const EMPTY = {
  icon: 'basket-outline',
  title: 'No birds are entered',
  message: 'The sheet lists each bird once fanciers have enrolled it.',
};

export const BasketingSheetScreen = ({ route }) => (
  <PdfFrame
    title="Basketing sheet"
    empty={EMPTY}
    {...useDocument(makeBasketingSheet, route.params.raceId)}
  />
);
