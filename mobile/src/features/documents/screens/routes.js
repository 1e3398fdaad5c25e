import { CertificatesScreen } from './CertificatesScreen';
import { FontLicencesScreen } from './FontLicencesScreen';
import { ResultsPdfScreen } from './ResultsPdfScreen';

export const documentRoutes = [
  { name: 'ResultsPdf', path: 'races/:raceId/pdf', component: ResultsPdfScreen },
  { name: 'Certificates', path: 'races/:raceId/certificates', component: CertificatesScreen },
  { name: 'FontLicences', path: 'font-licences', component: FontLicencesScreen },
];
