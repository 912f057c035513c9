import { AppRegistry, type RootTag } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { startReports } from '../src/services/report';
import { limitIdleWaits } from './idle';

startReports();
limitIdleWaits();
AppRegistry.registerComponent(name, () => App);
// On the web the root tag is an element.
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root') as unknown as RootTag,
  initialProps: {},
});
