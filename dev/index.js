/** The dev entry: the whole app on stand-ins, beside a panel that controls them. */
import { registerRootComponent } from 'expo';
import App from '../App';
import DevLayout from './panel/DevLayout';
import { createScenario } from './scenario';

const parameters = Object.fromEntries(new URLSearchParams(window.location.search));

createScenario(parameters).then((scenario) => {
  // The Playwright tests control the stand-ins through this global.
  globalThis.scenario = scenario;
  const app = <App services={scenario.services} />;
  registerRootComponent(() =>
    parameters.panel === 'false' ? app : <DevLayout scenario={scenario}>{app}</DevLayout>,
  );
});
