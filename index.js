import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { startReports } from './src/services/report';

startReports();
AppRegistry.registerComponent(name, () => App);
