export const documentRoutes = [
  {
    name: 'ResultsPdf',
    path: 'races/:raceId/pdf',
    getComponent: () => require('./ResultsPdfScreen').ResultsPdfScreen,
  },
  {
    name: 'ResultsCsv',
    path: 'races/:raceId/csv',
    getComponent: () => require('./ResultsCsvScreen').ResultsCsvScreen,
  },
  {
    name: 'ResultsText',
    path: 'races/:raceId/text',
    getComponent: () => require('./ResultsTextScreen').ResultsTextScreen,
  },
  {
    name: 'BasketingSheet',
    path: 'races/:raceId/basketing-sheet',
    getComponent: () => require('./BasketingSheetScreen').BasketingSheetScreen,
  },
  {
    name: 'Certificates',
    path: 'races/:raceId/certificates',
    getComponent: () => require('./CertificatesScreen').CertificatesScreen,
  },
  {
    name: 'FontLicences',
    path: 'font-licences',
    getComponent: () => require('./FontLicencesScreen').FontLicencesScreen,
  },
];
