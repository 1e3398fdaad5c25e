import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import '../index';
import './scriptFonts';

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
