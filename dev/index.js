// The preview's entry point. `/` shows the controls and a phone-sized frame that loads `/?app`.
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import App from '../App';
import { createPreviewServices } from './previewServices';
import PreviewShell from './PreviewShell';

function createAppRoot() {
  // @gorhom/bottom-sheet calls this on blur, and react-native-web has it under an older name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  const { services, controls } = createPreviewServices();
  window.previewControls = controls;
  return function AppRoot() {
    return <App services={services} />;
  };
}

const isAppFrame = new URLSearchParams(window.location.search).has('app');
registerRootComponent(isAppFrame ? createAppRoot() : PreviewShell);
