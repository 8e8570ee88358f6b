// The browser preview: the whole App with a stand-in for every service.
import './preview/fitWindowToFrame';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { ControlPanel } from './preview/ControlPanel';
import { createControls } from './preview/controls';
import { createPreviewServices } from './preview/createPreviewServices';
import { emulateFontScale } from './preview/emulateFontScale';

const url = new URL(location.href);
const query = url.searchParams;

const services = await createPreviewServices(query);
const controls = createControls(services);
for (const control of controls) {
  const value = query.get(control.name);
  if (value) await control.setValue(value);
}
if (query.has('fontScale')) emulateFontScale(Number(query.get('fontScale')));

query.delete('reset');
history.replaceState(null, '', url);

// <body> is the phone frame, so that modals, which attach to it, stay inside. The panel is its sibling.
const panel = document.documentElement.appendChild(
  document.createElement('aside'),
);
createRoot(panel).render(
  <ControlPanel controls={controls} services={services} />,
);
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
