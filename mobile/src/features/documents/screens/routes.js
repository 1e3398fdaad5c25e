import { BasketingSheetScreen } from './BasketingSheetScreen';
import { CertificatesScreen } from './CertificatesScreen';
import { FontLicencesScreen } from './FontLicencesScreen';
import { ResultsCsvScreen } from './ResultsCsvScreen';
import { ResultsPdfScreen } from './ResultsPdfScreen';
import { ResultsTextScreen } from './ResultsTextScreen';

export const documentRoutes = [
  { name: 'ResultsPdf', path: 'races/:raceId/pdf', component: ResultsPdfScreen },
  { name: 'ResultsCsv', path: 'races/:raceId/csv', component: ResultsCsvScreen },
  { name: 'ResultsText', path: 'races/:raceId/text', component: ResultsTextScreen },
  {
    name: 'BasketingSheet',
    path: 'races/:raceId/basketing-sheet',
    component: BasketingSheetScreen,
  },
  { name: 'Certificates', path: 'races/:raceId/certificates', component: CertificatesScreen },
  { name: 'FontLicences', path: 'font-licences', component: FontLicencesScreen },
];
