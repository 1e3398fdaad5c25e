import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { loadFonts } from './fonts';

loadFonts();
// Required, so that all of the app runs from this small file. With its tools open, Chromium parses
// a whole file again if an error is made while that file runs, and React makes some as it loads.
require('../index');

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
